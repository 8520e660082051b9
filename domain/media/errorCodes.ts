export const MEDIA_ERROR_CODES = [
  'photo_permission_denied',
  'photo_too_large',
  'photo_unreadable',
  'photo_heic_unconverted',
  'audio_too_large',
  'audio_unsupported',
  'upload_failed',
] as const;
