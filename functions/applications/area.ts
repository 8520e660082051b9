import type { Area } from '../core/area';

export const applicationsArea: Area = { callables: [] };
