import type { Area } from '../core/area';

export const examsArea: Area = { callables: [] };
