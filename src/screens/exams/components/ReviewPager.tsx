import { isAnswered } from '@garaa/domain/exams/answers';
import type { TestReview } from '@garaa/domain/exams/attempt';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconLabel } from '../../../components/IconLabel';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { AnswerReview } from './AnswerReview';
import { QuestionGrid, STATUS_ICONS, STATUS_TONES } from './QuestionGrid';
import { QuestionLayout } from './QuestionLayout';
import { QuestionNavigation } from './QuestionNavigation';
import { filterReviewItems, listReviewFilters, listReviewItems } from './reviewItems';

interface ReviewPagerProps {
  attemptId: string;
  review: TestReview;
  onDone: () => void;
}

export function ReviewPager({ attemptId, review, onDone }: ReviewPagerProps): ReactElement | null {
  const { t } = useTranslation();
  const allItems = useMemo(() => listReviewItems(review), [review]);
  const filters = listReviewFilters(allItems);
  const [filter, setFilter] = useState(filters[0] ?? 'all');
  const [index, setIndex] = useState(0);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const items = filterReviewItems(allItems, filter);
  const item = items[index];
  if (!item) return null;

  const isSkipped = item.status === 'incorrect' && !isAnswered(item.answer);
  const filterControl = filters.length > 1 && (
    <SegmentedControl
      options={filters.map((value) => ({ value, label: t(`exams.review.filters.${value}`) }))}
      value={filter}
      onChange={(nextFilter) => {
        setFilter(nextFilter);
        setIndex(0);
      }}
    />
  );

  return (
    <Screen title={t('exams.review.title')} subtitle={item.sectionTitle} toolbar={filterControl}>
      <QuestionLayout
        item={item}
        accessory={
          <Tag
            tone={STATUS_TONES[item.status]}
            icon={STATUS_ICONS[item.status]}
            label={t(`exams.grid.statuses.${isSkipped ? 'unanswered' : item.status}`)}
          />
        }
        footer={
          <QuestionNavigation
            index={index}
            count={items.length}
            onChange={setIndex}
            onOpenGrid={() => setIsGridOpen(true)}
            lastAction={{ label: t('common.done'), onPress: onDone }}
          />
        }
      >
        <AnswerReview attemptId={attemptId} item={item} answer={item.answer} />
        <Card>
          <IconLabel
            icon="lightbulb-on-outline"
            variant="label"
            color="amber"
            label={t('exams.review.explanation')}
          />
          <AppText>{item.question.explanation}</AppText>
        </Card>
        {!!item.group.transcript && (
          <Card title={t('exams.review.transcript')}>
            {item.group.transcript.split('\n').map((line, lineIndex) => (
              <AppText key={lineIndex}>{line}</AppText>
            ))}
          </Card>
        )}
      </QuestionLayout>
      <Sheet
        isVisible={isGridOpen}
        onClose={() => setIsGridOpen(false)}
        title={t('exams.grid.title')}
      >
        {review.sections.map((section) => {
          const cells = items.filter(({ sectionIndex }) => sectionIndex === section.index);
          return (
            cells.length > 0 && (
              <Column key={section.index}>
                <AppText variant="label" color="secondary">
                  {section.title}
                </AppText>
                <QuestionGrid
                  cells={cells}
                  currentId={item.id}
                  onSelect={(cell) => {
                    setIndex(items.indexOf(cell));
                    setIsGridOpen(false);
                  }}
                />
              </Column>
            )
          );
        })}
      </Sheet>
    </Screen>
  );
}
