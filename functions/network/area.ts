import type { Area } from '../core/area';

export const networkArea: Area = { callables: [] };
