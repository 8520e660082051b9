export const EXAMS_ERROR_CODES = ['test_too_large', 'test_edit_conflict'] as const;
