import { countItems } from './items';
import type { PracticeTest } from './practiceTest';
import type { Question } from './question';

const OPTION_INDEXES = [0, 1, 2, 3];

function listQuestions(test: PracticeTest): Question[] {
  return test.sections.flatMap(({ groups }) => groups.flatMap(({ questions }) => questions));
}

/** Counts writing and speaking tasks as well as scored questions. */
export function countQuestions(test: PracticeTest): number {
  return countItems(test.sections);
}

/** The share (0 to 1) of four-option questions whose answer is at the most common index. */
export function getLargestCorrectOptionShare(test: PracticeTest): number {
  const answerIndexes = listQuestions(test).flatMap((question) =>
    question.type === 'choice' && question.options.length === OPTION_INDEXES.length
      ? [question.options.indexOf(question.answer)]
      : [],
  );
  if (answerIndexes.length === 0) return 0;
  const answerCounts = OPTION_INDEXES.map(
    (optionIndex) => answerIndexes.filter((answerIndex) => answerIndex === optionIndex).length,
  );
  return Math.max(...answerCounts) / answerIndexes.length;
}
