import type { Application } from '@garaa/domain/applications/application';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenTab } from '../../../navigation/useOpenTab';
import { ApplicationTimeline } from './ApplicationTimeline';
import { VacancyIdentity } from './VacancyIdentity';

export function ApplicationSent({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <Screen
      backIcon="close"
      footer={
        <>
          <Button
            flex
            variant="secondary"
            label={t('applications.apply.findMore')}
            onPress={() => openTab('Jobs')}
          />
          <Button
            flex
            label={t('applications.own.title')}
            onPress={() => navigation.dispatch(StackActions.popTo('Applications'))}
          />
        </>
      }
    >
      <ScrollContent>
        <Column aria-live="polite">
          <EmptyState
            icon="check-bold"
            tone="green"
            title={t('applications.apply.sentTitle')}
            message={t('applications.apply.sentMessage')}
          />
        </Column>
        <Card gap="md">
          <VacancyIdentity
            vacancy={application.vacancy}
            tag={<StageTag stage={application.stage} />}
          />
          <ApplicationTimeline
            application={application}
            upcomingTitles={[
              ...(application.stage === 'submitted' ? [t('applications.apply.willBeViewed')] : []),
              t('applications.apply.willBeAnswered'),
            ]}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
