export const EXAMS_ERROR_CODES = [
  'test_too_large',
  'test_too_long',
  'test_edit_conflict',
  'skill_not_in_exam',
  'figure_invalid',
  'letters_only',
  'number_answer_invalid',
  'answer_over_word_limit',
  'answer_not_from_tiles',
] as const;
