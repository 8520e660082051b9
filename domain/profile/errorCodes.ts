export const PROFILE_ERROR_CODES = [
  'cv_end_before_start',
  'cv_end_required',
  'cv_start_in_future',
  'cv_skill_duplicate',
  'connection_unavailable',
  'connection_declined',
  'connection_request_missing',
  'block_limit_reached',
] as const;
