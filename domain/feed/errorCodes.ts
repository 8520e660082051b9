export const FEED_ERROR_CODES = ['club_not_joined'] as const;
