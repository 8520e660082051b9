import type { TestAttempt } from '@garaa/domain/exams/attempt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { QueryState } from '../../../components/queryState';
import { getErrorMessage } from '../../../i18n';

/** Why a finished test has no result yet. */
export function SubmissionStatus({ query }: { query: QueryState<TestAttempt> }): ReactElement {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <Banner tone="amber" icon="cloud-clock-outline" message={t('exams.submission.offline')} />
    );
  }
  if (query.fetchStatus === 'idle' && query.error) {
    return (
      <Banner
        tone="red"
        message={t('exams.submission.failed', { reason: getErrorMessage(query.error) })}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <Banner icon="timer-sand" message={t('exams.submission.scoring')} />;
}
