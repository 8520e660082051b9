import type { ManagedVacancy } from '@garaa/domain/companies/vacancyInput';
import { vacancyStatusSchema, type VacancyStatus } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpcomingInterviews } from '../../../components/applications/UpcomingInterviews';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PaginatedList } from '../../../components/PaginatedList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { joinFacts } from '../../../i18n/joinFacts';
import { useCompanyApplicantCounts } from '../../../queries/applications/applicantCounts';
import { useUpcomingInterviewsQuery } from '../../../queries/applications/interviews';
import { useCompanyQuery } from '../../../queries/companies/companies';
import {
  useCompanyVacanciesQuery,
  useVacancyCountsQuery,
} from '../../../queries/companies/vacancies';
import { useRefetchOnFocus } from '../../../queries/core/useRefetchOnFocus';
import { ConsoleHeader } from './ConsoleHeader';
import { ManagedVacancyCard } from './ManagedVacancyCard';
import { VacancyMenu } from './VacancyMenu';

export function CompanyConsole({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<VacancyStatus>('open');
  const [menuVacancy, setMenuVacancy] = useState<ManagedVacancy | null>(null);
  const companyQuery = useCompanyQuery(companyId);
  const vacanciesQuery = useCompanyVacanciesQuery(companyId, status);
  const { data: counts, refetch: refetchCounts } = useVacancyCountsQuery(companyId);
  const applicantCounts = useCompanyApplicantCounts(companyId);
  const interviews = useUpcomingInterviewsQuery(companyId).data;

  const refetch = (): Promise<unknown> =>
    Promise.all([vacanciesQuery.refetch(), refetchCounts(), companyQuery.refetch()]);
  useRefetchOnFocus(refetch);
  const stats = {
    open: counts && counts.open - counts.expired,
    new: applicantCounts?.newCount,
    interviews: interviews?.length,
  };
  const statusOptions = vacancyStatusSchema.options.map((value) => ({
    value,
    label: joinFacts(t(`companies.console.statuses.${value}`), counts ? `${counts[value]}` : null),
  }));

  const listHeader = (
    <>
      <Row wrap>
        <Button
          flex
          icon="plus"
          label={t('companies.console.addVacancy')}
          onPress={() => navigation.navigate('VacancyForm')}
        />
        <Button
          variant="secondary"
          icon="account-multiple-outline"
          label={t('companies.team.title')}
          onPress={() => navigation.navigate('CompanyTeam')}
        />
      </Row>
      <UpcomingInterviews companyId={companyId} />
      <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
      {status === 'open' && !!counts?.expired && (
        <Banner
          tone="amber"
          icon="clock-alert-outline"
          message={t('companies.console.expiredNotice', { count: counts.expired })}
        />
      )}
    </>
  );

  return (
    <Screen header={<ConsoleHeader company={companyQuery.data} stats={stats} />}>
      <PaginatedList
        query={{ ...vacanciesQuery, refetch }}
        items={vacanciesQuery.data ?? []}
        header={listHeader}
        keyExtractor={({ id }) => id}
        renderItem={(vacancy) => (
          <ManagedVacancyCard
            vacancy={vacancy}
            applicantCounts={applicantCounts?.getVacancyCounts(vacancy.id)}
            onMenuPress={() => setMenuVacancy(vacancy)}
          />
        )}
        empty={
          <EmptyState
            isCompact
            icon={status === 'open' ? 'bullhorn-outline' : 'archive-outline'}
            title={t(`companies.console.empty.${status}.title`)}
            message={t(`companies.console.empty.${status}.message`)}
          />
        }
      />
      {menuVacancy && <VacancyMenu vacancy={menuVacancy} onClose={() => setMenuVacancy(null)} />}
    </Screen>
  );
}
