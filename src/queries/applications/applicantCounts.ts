import {
  createEmptyCounts,
  sumCounts,
  type ApplicantCounts,
} from '@garaa/domain/applications/applicantCounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { watchCompanyCounts, watchVacancyCounts } from '../../api/applications/applicants';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

export interface CompanyApplicantCounts {
  /** The company's applications that nobody has opened. */
  newCount: number;
  getVacancyCounts: (vacancyId: string) => { totalCount: number; newCount: number };
}

/** Live counts for a whole console from one listener; undefined until they have loaded. */
export function useCompanyApplicantCounts(companyId: string): CompanyApplicantCounts | undefined {
  const { firebase } = useServices();
  const { data } = useLiveQuery({
    queryKey: ['applicantCounts', companyId],
    createWatch: () => watchCompanyCounts(firebase, companyId),
  });
  if (!data) return undefined;
  return {
    newCount: data.reduce((total, counts) => total + counts.submitted, 0),
    getVacancyCounts(vacancyId) {
      const counts = data.find(({ id }) => id === vacancyId) ?? createEmptyCounts(vacancyId);
      return { totalCount: sumCounts(counts), newCount: counts.submitted };
    },
  };
}

export function useApplicantCountsQuery(
  companyId: string,
  vacancyId: string,
): UseQueryResult<ApplicantCounts> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['applicantCounts', companyId, vacancyId],
    createWatch: () => watchVacancyCounts(firebase, companyId, vacancyId),
    select: (counts) => counts ?? createEmptyCounts(vacancyId),
  });
}
