import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { getVisibleData } from '../../components/queryState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useTestReviewQuery } from '../../queries/exams/tests';
import { ReviewPager } from './components/ReviewPager';

export function TestReviewScreen({ navigation, route }: RouteProps<'TestReview'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId, attemptId } = route.params;
  const query = useTestReviewQuery(lessonId, attemptId);
  const review = getVisibleData(query);
  if (review) {
    return (
      <ReviewPager
        attemptId={attemptId}
        review={review}
        onDone={() => navigation.popTo('TestResult', { lessonId, attemptId })}
      />
    );
  }
  return (
    <Screen title={t('exams.review.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
