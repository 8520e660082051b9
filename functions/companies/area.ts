import type { Area } from '../core/area';

export const companiesArea: Area = { callables: [] };
