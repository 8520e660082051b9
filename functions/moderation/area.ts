import type { Area } from '../core/area';

export const moderationArea: Area = { callables: [] };
