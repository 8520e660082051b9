import type { Company } from '@garaa/domain/companies/company';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { VacancyCard } from '../../components/jobs/VacancyCard';
import { PaginatedList } from '../../components/PaginatedList';
import { QueryContent } from '../../components/QueryContent';
import { getVisibleData } from '../../components/queryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { joinFacts } from '../../i18n/joinFacts';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useCompanyQuery } from '../../queries/companies/companies';
import { useCompanyOpenVacanciesQuery } from '../../queries/jobs/vacancyIndex';
import { CompanyHeader } from './components/CompanyHeader';
import { CompanyLocation } from './components/CompanyLocation';
import { CompanyOverview } from './components/CompanyOverview';

function CompanyPage({
  company,
  onRefresh,
}: {
  company: Company;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const vacanciesQuery = useCompanyOpenVacanciesQuery(company.id);
  const vacancies = vacanciesQuery.data ?? [];
  const vacancyTitle = joinFacts(
    t('companies.profile.vacancies'),
    vacancies.length > 0 ? `${vacancies.length}` : null,
  );

  return (
    <PaginatedList
      query={{
        ...vacanciesQuery,
        refetch: () => Promise.all([onRefresh(), vacanciesQuery.refetch()]),
      }}
      items={vacancies}
      keyExtractor={({ id }) => id}
      hasDeferredRows
      renderItem={(vacancy) => <VacancyCard vacancy={vacancy} />}
      header={
        <>
          <CompanyOverview company={company} />
          <SectionHeader title={vacancyTitle} />
        </>
      }
      skeleton={<CardSkeleton count={2} />}
      empty={
        <EmptyState
          isCompact
          icon="briefcase-search-outline"
          title={t('companies.profile.noVacanciesTitle')}
          message={t('companies.profile.noVacancies')}
          action={{ label: t('companies.profile.findJobs'), onPress: () => openTab('Jobs') }}
        />
      }
      footer={<CompanyLocation company={company} />}
    />
  );
}

export function CompanyProfileScreen({ route }: RouteProps<'CompanyProfile'>): ReactElement {
  const query = useCompanyQuery(route.params.companyId);
  return (
    <Screen header={<CompanyHeader company={getVisibleData(query)} />}>
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {(company) => <CompanyPage company={company} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
