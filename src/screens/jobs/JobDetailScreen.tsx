import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/core/errors';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Column } from '../../components/Column';
import { Deferred } from '../../components/Deferred';
import { DetailSkeleton } from '../../components/DetailSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { VacancyDetails } from '../../components/jobs/VacancyDetails';
import { VacancyFacts } from '../../components/jobs/VacancyFacts';
import { VacancyHeading } from '../../components/jobs/VacancyHeading';
import { QueryFallback } from '../../components/QueryFallback';
import { getVisibleData } from '../../components/queryState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useIsOnline } from '../../queries/core/useIsOnline';
import { useDevicePosition } from '../../queries/jobs/useDevicePosition';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { useVacancyIndexQuery } from '../../queries/jobs/vacancyIndex';
import { DistancePrompt } from './components/DistancePrompt';
import { EmployerSection } from './components/EmployerSection';
import { FitBanner } from './components/FitBanner';
import { JobDetailActions } from './components/JobDetailActions';
import { JobDetailHeader, LOGO_OVERHANG } from './components/JobDetailHeader';
import { SimilarVacancies } from './components/SimilarVacancies';
import { VacancyStatus } from './components/VacancyStatus';

const SCROLLED_OFFSET = 8;

export function JobDetailScreen({ navigation, route }: RouteProps<'JobDetail'>): ReactElement {
  const { vacancyId } = route.params;
  const query = useVacancyQuery(vacancyId);
  const vacancy = getVisibleData(query);
  const { data: index } = useVacancyIndexQuery();
  const { coordinates } = useDevicePosition();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);

  // The index row fills the page at once, and offline, while the description is not there.
  const indexRow = useMemo(
    () => index?.vacancies.find(({ id }) => id === vacancyId),
    [index, vacancyId],
  );
  const summary = vacancy ?? indexRow;
  if (query.error && getErrorCode(query.error) === 'not_found') return <VacancyNotFound />;

  const openCompany = ({ companyId }: VacancySummary): void =>
    navigation.navigate('CompanyProfile', { companyId });
  // The offline banner takes the space that the logo overhangs.
  const hasLogo = !!summary && isOnline;

  return (
    <Screen
      header={<JobDetailHeader vacancy={summary} hasLogo={hasLogo} isScrolled={isScrolled} />}
      footer={vacancy && <JobDetailActions vacancy={vacancy} />}
    >
      <ScrollContent
        header={hasLogo && <Column style={{ height: LOGO_OVERHANG }} />}
        onRefresh={query.refetch}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      >
        {vacancy ? (
          <>
            <VacancyDetails
              vacancy={vacancy}
              origin={coordinates}
              onCompanyPress={() => openCompany(vacancy)}
              status={<VacancyStatus vacancy={vacancy} />}
              notice={<FitBanner vacancy={vacancy} />}
              workplaceAction={<DistancePrompt vacancy={vacancy} />}
            />
            <Deferred>
              <EmployerSection vacancy={vacancy} onPress={() => openCompany(vacancy)} />
              <SimilarVacancies vacancy={vacancy} />
            </Deferred>
          </>
        ) : (
          <>
            {summary && (
              <VacancyHeading vacancy={summary} onCompanyPress={() => openCompany(summary)} />
            )}
            {summary && <VacancyFacts vacancy={summary} origin={coordinates} />}
            <QueryFallback
              query={query}
              isCompact={!!summary}
              skeleton={summary ? <CardSkeleton count={2} /> : <DetailSkeleton />}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function VacancyNotFound(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="briefcase-search-outline"
          title={t('jobs.detail.notFoundTitle')}
          message={t('jobs.detail.notFoundMessage')}
          action={{ label: t('jobs.search.title'), onPress: () => openTab('Jobs') }}
        />
      </ScrollContent>
    </Screen>
  );
}
