export const FEED_ERROR_CODES = [] as const;
