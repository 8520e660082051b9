import type { Area } from '../core/area';

export const learningArea: Area = { callables: [] };
