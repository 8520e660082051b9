import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useDueCardsQuery, useDueCardsRefetchOnUnmount } from '../../queries/learning/review';
import { FlipCard } from './player/FlipCard';
import { StepProgress } from './player/StepProgress';
import { GradeButtons } from './review/GradeButtons';
import { useReviewSession } from './review/useReviewSession';

export function VocabularyReviewScreen({
  navigation,
}: RouteProps<'VocabularyReview'>): ReactElement {
  const { t } = useTranslation();
  const query = useDueCardsQuery();
  useDueCardsRefetchOnUnmount();
  const session = useReviewSession(query.data ?? []);
  const [flippedStep, setFlippedStep] = useState<string | null>(null);
  const { card, answeredCount, reviewedCount } = session;
  const title = t('learning.review.title');

  if (!query.data) return <PendingScreen title={title} query={query} />;
  if (!card) {
    const isFinished = reviewedCount > 0;
    return (
      <Screen title={title}>
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon={isFinished ? 'check-bold' : 'cards-outline'}
            tone={isFinished ? 'green' : 'amber'}
            title={t(`learning.review.${isFinished ? 'finishedTitle' : 'nothingDue'}`)}
            message={
              isFinished
                ? t('learning.review.finishedMessage', { count: reviewedCount })
                : t('learning.review.emptyMessage')
            }
            action={{
              label: t('learning.review.emptyAction'),
              onPress: () => navigation.goBack(),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const step = `${answeredCount}:${card.id}`;
  const isFlipped = flippedStep === step;
  const flipCard = (): void => setFlippedStep(isFlipped ? null : step);
  return (
    <Screen
      title={title}
      backIcon="close"
      toolbar={<StepProgress stepNumber={answeredCount + 1} stepCount={session.stepCount} />}
      footer={
        isFlipped ? (
          <GradeButtons
            key={step}
            card={card}
            isRepeat={session.isRepeat}
            onGrade={session.gradeCard}
          />
        ) : (
          <Button flex label={t('learning.review.reveal')} onPress={flipCard} />
        )
      }
    >
      <ScrollContent>
        <FlipCard key={step} word={card} isFlipped={isFlipped} onFlip={flipCard} />
      </ScrollContent>
    </Screen>
  );
}
