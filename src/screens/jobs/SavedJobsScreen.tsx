import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { VacancyCard } from '../../components/jobs/VacancyCard';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useSavedVacanciesQuery } from '../../queries/jobs/savedVacancyList';
import { useDevicePosition } from '../../queries/jobs/useDevicePosition';

export function SavedJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { coordinates } = useDevicePosition();
  const query = useSavedVacanciesQuery();
  const vacancies = query.data ?? [];
  return (
    <Screen
      title={t('jobs.saved.title')}
      subtitle={vacancies.length > 0 && t('jobs.search.resultCount', { count: vacancies.length })}
    >
      <PaginatedList
        query={query}
        items={vacancies}
        keyExtractor={({ id }) => id}
        renderItem={(vacancy) => <VacancyCard vacancy={vacancy} origin={coordinates} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t('jobs.saved.emptyTitle')}
            message={t('jobs.saved.emptyMessage')}
            action={{ label: t('jobs.search.title'), onPress: () => openTab('Jobs') }}
          />
        }
      />
    </Screen>
  );
}
