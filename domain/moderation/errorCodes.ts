export const MODERATION_ERROR_CODES = [
  'own_content_reported',
  'report_already_resolved',
  'editor_not_suspendable',
] as const;
