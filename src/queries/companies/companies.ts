import type { Company } from '@garaa/domain/companies/company';
import {
  saveCompanyContract,
  setCompanyVerifiedContract,
} from '@garaa/domain/companies/companyInput';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchCompany, searchCompanies } from '../../api/companies/companies';
import type { PageCursor } from '../../api/core/pages';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { usePagedQuery } from '../core/usePagedQuery';
import { FEED_KEY } from '../feed/postCache';
import { VACANCIES_KEY } from '../jobs/vacancies';

export const COMPANIES_KEY = ['companies'];

export function useCompanyQuery(companyId: string): UseQueryResult<Company> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...COMPANIES_KEY, 'detail', companyId],
    queryFn: () => fetchCompany(firebase, companyId),
  });
}

/** Each `searchText` is a server query, so the caller debounces it. */
export function useCompaniesQuery(searchText: string): UseInfiniteQueryResult<Company[]> {
  const { firebase } = useServices();
  const text = searchText.trim();
  return usePagedQuery({
    queryKey: [...COMPANIES_KEY, 'search', text],
    fetchPage: (cursor: PageCursor | null) => searchCompanies(firebase, text, cursor),
    meta: { isPersisted: text === '' },
  });
}

export function useSaveCompanyMutation(): CallableMutation<typeof saveCompanyContract> {
  return useCallableMutation(saveCompanyContract, [COMPANIES_KEY, VACANCIES_KEY, FEED_KEY]);
}

export function useSetVerifiedMutation(): CallableMutation<typeof setCompanyVerifiedContract> {
  return useCallableMutation(setCompanyVerifiedContract, [COMPANIES_KEY, VACANCIES_KEY]);
}
