export const CHATS_ERROR_CODES = [
  'chat_unavailable',
  'chat_limit_reached',
  'message_too_long',
  'outbox_full',
] as const;
