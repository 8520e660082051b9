export const EXAMS_ERROR_CODES = [] as const;
