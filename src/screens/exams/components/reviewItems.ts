import { gradeAnswer } from '@garaa/domain/exams/answers';
import type { TestReview } from '@garaa/domain/exams/attempt';
import { listItems, type Item } from '@garaa/domain/exams/items';
import type { QuestionGroup } from '@garaa/domain/exams/practiceTest';

export type ReviewFilter = 'incorrect' | 'selfAssessed' | 'all';

export interface ReviewItem extends Item<QuestionGroup> {
  sectionIndex: number;
  sectionTitle: string;
  answer: string;
  status: 'correct' | 'incorrect' | 'selfAssessed';
}

function getStatus(isCorrect: boolean | null): ReviewItem['status'] {
  if (isCorrect === null) return 'selfAssessed';
  return isCorrect ? 'correct' : 'incorrect';
}

export function listReviewItems({ sections, answers }: TestReview): ReviewItem[] {
  return sections.flatMap(({ groups, index, title }) =>
    listItems(groups, index).map((item) => ({
      ...item,
      sectionIndex: index,
      sectionTitle: title,
      answer: answers[item.id] ?? '',
      status: getStatus(gradeAnswer(item.question, answers[item.id])),
    })),
  );
}

export function filterReviewItems(items: ReviewItem[], filter: ReviewFilter): ReviewItem[] {
  return items.filter(({ status }) => filter === 'all' || status === filter);
}

/** The filters that select some of the items but not all of them, and then `all`. */
export function listReviewFilters(items: ReviewItem[]): ReviewFilter[] {
  const narrowingFilters = (['incorrect', 'selfAssessed'] as const).filter((filter) => {
    const matchCount = filterReviewItems(items, filter).length;
    return matchCount > 0 && matchCount < items.length;
  });
  return [...narrowingFilters, 'all'];
}
