import type { VacancyFilters } from '@garaa/domain/jobs/filters';
import { haveSameFilters, MAX_ALERT_COUNT } from '@garaa/domain/jobs/jobAlert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { describeSearch } from '../../i18n/filterText';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useJobAlertsQuery } from '../../queries/jobs/jobAlerts';
import { CreateAlertButton } from './components/CreateAlertButton';
import { JobAlertCard } from './components/JobAlertCard';
import { parseFiltersParam } from './parseFiltersParam';

export function JobAlertsScreen({ route }: RouteProps<'JobAlerts'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useJobAlertsQuery();
  const alerts = query.data ?? [];
  const isAtLimit = alerts.length >= MAX_ALERT_COUNT;
  const filters = parseFiltersParam(route.params?.filters);
  const canAddSearch =
    !!filters && !isAtLimit && query.data?.every((alert) => !haveSameFilters(alert, filters));

  function renderHeader(): ReactElement | null {
    if (isAtLimit)
      return (
        <Banner tone="amber" message={t('jobs.alerts.limitReached', { limit: MAX_ALERT_COUNT })} />
      );
    if (canAddSearch) return <CurrentSearchCard filters={filters} />;
    return alerts.length > 0 ? (
      <Banner icon="bell-outline" message={t('jobs.alerts.help')} />
    ) : null;
  }

  return (
    <Screen
      title={t('jobs.alerts.title')}
      subtitle={
        alerts.length > 0 &&
        t('jobs.alerts.count', { count: alerts.length, limit: MAX_ALERT_COUNT })
      }
    >
      <PaginatedList
        query={query}
        items={alerts}
        keyExtractor={({ id }) => id}
        renderItem={(alert) => <JobAlertCard alert={alert} />}
        header={renderHeader()}
        empty={
          <EmptyState
            icon="bell-plus-outline"
            title={t('jobs.alerts.emptyTitle')}
            message={t('jobs.alerts.emptyMessage')}
            action={
              canAddSearch
                ? undefined
                : { label: t('jobs.search.title'), onPress: () => openTab('Jobs') }
            }
          />
        }
      />
    </Screen>
  );
}

function CurrentSearchCard({ filters }: { filters: VacancyFilters }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isSelected gap="xs">
      <AppText variant="label" color="blue">
        {t('jobs.alerts.currentSearch')}
      </AppText>
      <ListRow icon="magnify" tone="filled" numberOfLines={6} {...describeSearch(filters)} />
      <CreateAlertButton filters={filters} label={t('jobs.alerts.create')} variant="primary" />
    </Card>
  );
}
