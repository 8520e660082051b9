import { paperQuestionSchema } from '@garaa/domain/exams/paperQuestion';
import type { PracticeTest } from '@garaa/domain/exams/practiceTest';
import { getLargestCorrectOptionShare } from '@garaa/domain/exams/testStatistics';
import { findDuplicateIndexes } from '@garaa/domain/learning/uniqueItems';
import type { ContentIssue } from './parseSource';

const MAX_CORRECT_OPTION_SHARE = 0.4;

/** Questions with a stock prompt are distinct when their passage, audio or figure differs. */
function findDuplicateQuestions(test: PracticeTest): ContentIssue[] {
  const entries = test.sections.flatMap(({ groups }, sectionIndex) =>
    groups.flatMap(({ passage, transcript, figure, questions }, groupIndex) =>
      questions.map((question, index) => ({
        key: JSON.stringify([passage, transcript, figure, paperQuestionSchema.parse(question)]),
        path: ['content', 'sections', sectionIndex, 'groups', groupIndex, 'questions', index],
      })),
    ),
  );
  const duplicateIndexes = findDuplicateIndexes(entries.map(({ key }) => key));
  return entries
    .filter((_, index) => duplicateIndexes.includes(index))
    .map(({ path }) => ({ path, message: 'Duplicate question' }));
}

export function findTestIssues(test: PracticeTest): ContentIssue[] {
  const issues = findDuplicateQuestions(test);
  const share = getLargestCorrectOptionShare(test);
  if (share > MAX_CORRECT_OPTION_SHARE) {
    issues.push({
      path: ['content'],
      message: `One option is correct too often: share=${share.toFixed(2)} max=${MAX_CORRECT_OPTION_SHARE}`,
    });
  }
  return issues;
}
