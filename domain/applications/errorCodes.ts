export const APPLICATIONS_ERROR_CODES = [
  'application_vacancy_closed',
  'application_stage_changed',
  'application_history_full',
  'interview_in_past',
  'applicant_phone_missing',
] as const;
