import { canReapply, groupByStage } from '@garaa/domain/applications/applicationList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useOwnApplications } from '../../queries/applications/ownApplications';
import { ApplicationCard } from './components/ApplicationCard';
import { StageTotals } from './components/StageTotals';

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
        hasDeferredRows
        getItemType={({ type }) => type}
        header={applications.length > 0 && <StageTotals applications={applications} />}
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
