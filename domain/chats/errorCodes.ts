export const CHATS_ERROR_CODES = [] as const;
