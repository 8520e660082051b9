import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useSessionStoreQuery } from '../../queries/exams/sessions';
import { SessionRunner } from './runner/SessionRunner';

export function TestRunnerScreen({ navigation, route }: RouteProps<'TestRunner'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  const query = useSessionStoreQuery(lessonId);
  if (query.data) {
    return (
      <SessionRunner
        store={query.data}
        onSubmitted={(attemptId) => navigation.replace('TestResult', { lessonId, attemptId })}
      />
    );
  }
  return (
    <Screen backIcon="close">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('exams.runner.noSessionTitle')}
            message={t('exams.runner.noSessionMessage')}
            action={{
              label: t('exams.runner.openIntro'),
              onPress: () => navigation.popTo('TestIntro', { lessonId }),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
