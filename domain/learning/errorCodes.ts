export const LEARNING_ERROR_CODES = [
  'lesson_locked',
  'answer_not_in_choices',
  'duplicate_item',
  'word_not_on_page',
  'subject_invalid',
  'course_limit_reached',
  'chapter_limit_reached',
  'lesson_limit_reached',
  'audio_missing',
  'access_already_decided',
] as const;
