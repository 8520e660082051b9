import { sumCounts } from '@garaa/domain/applications/applicantCounts';
import { ACTIVE_STAGES, type Stage } from '@garaa/domain/applications/stages';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useApplicantCountsQuery } from '../../queries/applications/applicantCounts';
import { useApplicantsQuery } from '../../queries/applications/applicants';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { ApplicantCard } from './components/ApplicantCard';
import { MemberScreen } from './components/MemberScreen';
import { StageFilter } from './components/StageFilter';

function ApplicantList({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: vacancyId, companyId, title, status } = vacancy;
  const [stage, setStage] = useState<Stage | null>(null);
  const { data: counts } = useApplicantCountsQuery(companyId, vacancyId);
  const query = useApplicantsQuery({ companyId, vacancyId, stage }, counts);
  const count = counts ? sumCounts(counts) : 0;
  const unansweredCount = counts ? sumCounts(counts, ACTIVE_STAGES) : 0;

  const unansweredBanner = status === 'closed' && unansweredCount > 0 && (
    <Banner
      tone="amber"
      message={t('applications.applicants.closedWithUnanswered', { count: unansweredCount })}
      action={{
        label: t('applications.applicants.answerAll'),
        onPress: () => navigation.navigate('CloseVacancy', { vacancyId }),
      }}
    />
  );
  const empty = stage ? (
    <EmptyState
      icon="filter-outline"
      title={t('applications.applicants.noMatchTitle')}
      message={t('applications.applicants.noMatchMessage')}
      action={{ label: t('common.seeAll'), onPress: () => setStage(null) }}
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('applications.applicants.emptyTitle')}
      message={t(`applications.applicants.emptyMessage.${status}`)}
      action={{
        label: t('applications.applicants.emptyAction'),
        onPress: () => navigation.navigate('JobDetail', { vacancyId }),
      }}
    />
  );

  return (
    <Screen
      title={count > 0 ? t('applications.applicants.titleWithCount', { title, count }) : title}
      toolbar={
        counts && count > 0 && <StageFilter counts={counts} value={stage} onChange={setStage} />
      }
    >
      <PaginatedList
        key={stage}
        query={query}
        items={query.data ?? []}
        keyExtractor={({ id }) => id}
        hasDeferredRows
        renderItem={(application) => <ApplicantCard application={application} />}
        header={unansweredBanner}
        empty={empty}
      />
    </Screen>
  );
}

export function ApplicantsScreen({ route }: RouteProps<'Applicants'>): ReactElement {
  const { t } = useTranslation();
  const query = useVacancyQuery(route.params.vacancyId);
  return (
    <MemberScreen
      title={t('applications.applicants.title')}
      query={query}
      skeleton={<CardSkeleton />}
    >
      {(vacancy) => <ApplicantList vacancy={vacancy} />}
    </MemberScreen>
  );
}
