import type { Area } from '../core/area';

export const jobsArea: Area = { callables: [] };
