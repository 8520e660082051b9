export const AUTH_ERROR_CODES = [
  'email_invalid',
  'code_malformed',
  'code_incorrect',
  'code_expired',
  'sign_in_locked',
  'mail_failed',
  'consent_required',
  'phone_invalid',
  'company_ownership_held',
] as const;
