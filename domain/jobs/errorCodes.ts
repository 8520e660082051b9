export const SALARY_ERROR_CODES = [
  'salary_not_a_number',
  'salary_unknown_unit',
  'salary_ambiguous',
  'salary_is_range',
  'salary_too_low',
  'salary_too_high',
] as const;

export const JOBS_ERROR_CODES = [
  ...SALARY_ERROR_CODES,
  'alert_limit_reached',
  'saved_limit_reached',
] as const;
