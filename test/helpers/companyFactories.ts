import type { Company } from '@garaa/domain/companies/company';
import { managedVacancySchema } from '@garaa/domain/companies/vacancyInput';
import { FieldValue } from 'firebase-admin/firestore';
import { getCompanyReference, getVacancyReference } from '../../functions/companies/references';
import { requireDocument } from '../../functions/core/documents';
import { createTestUser } from './createTestUser';
import { createTestCompany } from './jobFactories';

export const createTestEmployer = () =>
  createTestUser({ role: 'employer', displayName: 'П.Ганбат' });

/** A new employer who owns a new company. */
export async function createTestOwner(overrides?: Partial<Company>) {
  const owner = await createTestUser({ role: 'employer', displayName: 'Д.Сараа' });
  return { owner, company: await createTestCompany(owner, overrides) };
}

/** A new employer who is a member of `company`. */
export async function createTestMember(company: Company) {
  await getCompanyReference(company.id).update({ memberCount: FieldValue.increment(1) });
  return createTestUser({ role: 'employer', displayName: 'Б.Түвшин', companyId: company.id });
}

export const readVacancy = (vacancyId: string) =>
  requireDocument(getVacancyReference(vacancyId), managedVacancySchema);
