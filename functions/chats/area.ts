import type { Area } from '../core/area';

export const chatsArea: Area = { callables: [] };
