import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { getExamTitle } from '../../../i18n/examText';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { useSubmissionQuery } from '../../../queries/exams/submissions';
import { SubmissionStatus } from '../components/SubmissionStatus';

interface FinishedPhaseProps {
  store: SessionStore;
  onSubmitted: (attemptId: string) => void;
}

export function FinishedPhase({ store, onSubmitted }: FinishedPhaseProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSessionValue(store, (finishedSession) => finishedSession);
  const query = useSubmissionQuery(session);
  const attemptId = query.data?.id;
  const reportSubmission = useEffectEvent(onSubmitted);

  useEffect(() => {
    if (attemptId) reportSubmission(attemptId);
  }, [attemptId]);

  return (
    <Screen
      backIcon="close"
      title={getExamTitle(session.setup.paper.exam, session.setup.skill)}
      footer={
        query.fetchStatus === 'paused' && (
          <Button flex label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <ScrollContent>
        <Column flex justify="center" gap="xl">
          <Column align="center" gap="xl">
            <IconTile icon="flag-checkered" tone="green" size={100} isRound />
            <AppText role="heading" variant="title">
              {t('exams.submission.title')}
            </AppText>
          </Column>
          <SubmissionStatus query={query} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
