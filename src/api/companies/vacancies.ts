import { managedVacancySchema, type ManagedVacancy } from '@garaa/domain/companies/vacancyInput';
import type { VacancyStatus } from '@garaa/domain/jobs/vacancy';
import { query, Timestamp, where, type Query } from 'firebase/firestore';
import { fetchCount } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { getVacanciesReference } from '../jobs/vacancies';

export interface VacancyCounts extends Record<VacancyStatus, number> {
  /** The open vacancies whose deadline has ended. */
  expired: number;
}

function queryByStatus(firebase: FirebaseHandles, companyId: string, status: VacancyStatus): Query {
  return query(
    getVacanciesReference(firebase),
    where('companyId', '==', companyId),
    where('status', '==', status),
  );
}

export function fetchCompanyVacancies(
  firebase: FirebaseHandles,
  companyId: string,
  status: VacancyStatus,
  cursor: PageCursor | null,
): Promise<Page<ManagedVacancy>> {
  const vacancies = queryByStatus(firebase, companyId, status);
  return fetchPage(vacancies, managedVacancySchema, { orderField: 'createdAt', cursor });
}

export async function fetchVacancyCounts(
  firebase: FirebaseHandles,
  companyId: string,
): Promise<VacancyCounts> {
  const openVacancies = queryByStatus(firebase, companyId, 'open');
  const [open, closed, expired] = await Promise.all([
    fetchCount(openVacancies),
    fetchCount(queryByStatus(firebase, companyId, 'closed')),
    fetchCount(query(openVacancies, where('deadlineEndsAt', '<=', Timestamp.now()))),
  ]);
  return { open, closed, expired };
}
