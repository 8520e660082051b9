import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { PreviousButton } from '../../../components/learning/PreviousButton';
import { showErrorToast } from '../../../components/toast';
import { useStoredPageIndex } from '../../../queries/learning/progress';
import { CompleteButton, LessonFrame, type PlayerSession } from './LessonFrame';
import { StepProgress } from './StepProgress';

const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 60;

interface PagedLessonProps {
  session: PlayerSession;
  pageCount: number;
  score?: number | null;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Pages that turn by button or swipe. The open page is remembered until the lesson is completed. */
export function PagedLesson({
  session,
  pageCount,
  score = null,
  renderPage,
}: PagedLessonProps): ReactElement {
  const { t } = useTranslation();
  const { value: storedIndex, setValue: storeIndex } = useStoredPageIndex(session.lesson.id);
  if (storedIndex === undefined) return <LessonFrame session={session} />;
  // An editor may have removed pages since the index was stored.
  const pageIndex = Math.min(storedIndex ?? 0, pageCount - 1);

  function turnPage(offset: number): void {
    const nextIndex = pageIndex + offset;
    if (nextIndex >= 0 && nextIndex < pageCount) storeIndex(nextIndex).catch(showErrorToast);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) turnPage(translationX < 0 ? 1 : -1);
    });

  return (
    <LessonFrame
      session={session}
      toolbar={<StepProgress stepNumber={pageIndex + 1} stepCount={pageCount} />}
      footer={
        <>
          <PreviousButton
            accessibilityLabel={t('learning.lesson.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          {pageIndex < pageCount - 1 ? (
            <Button flex label={t('learning.lesson.forward')} onPress={() => turnPage(1)} />
          ) : (
            <CompleteButton session={session} score={score} />
          )}
        </>
      }
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={{ flex: 1 }}>
          <View key={pageIndex} style={{ flex: 1 }}>
            {renderPage(pageIndex)}
          </View>
        </View>
      </GestureDetector>
    </LessonFrame>
  );
}
