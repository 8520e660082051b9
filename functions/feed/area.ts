import type { Area } from '../core/area';

export const feedArea: Area = { callables: [] };
