import type { Application } from '@garaa/domain/applications/application';
import { canReapply, groupByStage } from '@garaa/domain/applications/applicationList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useOwnApplications } from '../../queries/applications/ownApplications';
import { ApplicationCard } from './components/ApplicationCard';
import { StageTotals, type StageTotal } from './components/StageTotals';

/** Everything sent, then what is now at each later stage. */
function countTotals(applications: Application[]): StageTotal[] {
  const laterTotals = (['viewed', 'interview', 'offered'] as const).map((stage) => ({
    stage,
    count: applications.filter((application) => application.stage === stage).length,
  }));
  return [{ stage: 'submitted', count: applications.length }, ...laterTotals];
}

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { query, applications } = useOwnApplications();

  return (
    <Screen title={t('applications.own.title')}>
      <PaginatedList
        query={query}
        items={groupByStage(applications)}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        header={
          applications.length > 0 && (
            <Card>
              <StageTotals totals={countTotals(applications)} />
            </Card>
          )
        }
        renderItem={(item) =>
          item.type === 'heading' ? (
            <SectionHeader
              title={t('applications.countLabel', {
                label: t(`applications.stages.${item.id}`),
                count: item.count,
              })}
            />
          ) : (
            <ApplicationCard
              application={item.application}
              canReapply={canReapply(item.application, applications)}
            />
          )
        }
        empty={
          <EmptyState
            icon="file-send-outline"
            title={t('applications.own.emptyTitle')}
            message={t('applications.own.emptyMessage')}
            action={{ label: t('applications.own.emptyAction'), onPress: () => openTab('Jobs') }}
          />
        }
      />
    </Screen>
  );
}
