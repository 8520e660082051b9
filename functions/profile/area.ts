import type { Area } from '../core/area';

export const profileArea: Area = { callables: [] };
