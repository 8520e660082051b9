export const LEARNING_ERROR_CODES = [] as const;
