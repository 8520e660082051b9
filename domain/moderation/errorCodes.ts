export const MODERATION_ERROR_CODES = [] as const;
