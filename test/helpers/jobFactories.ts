import { toCompanySummary, type Company } from '@garaa/domain/companies/company';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { randomUUID } from 'node:crypto';
import { writeCompany, writeVacancies } from '../../dev/seed/jobs/writeJobs';
import { getUserReference } from '../../functions/users/users';
import { buildCompany, buildVacancy } from './jobBuilders';

// Tests without emulators import the builders from ./jobBuilders, which loads no Firebase.
export { buildCompany, buildVacancy };

/** Writes a company and makes the existing user `owner` its member. */
export async function createTestCompany(
  owner: { id: string },
  overrides: Partial<Company> = {},
): Promise<Company> {
  const company = buildCompany({ id: randomUUID(), ownerId: owner.id, ...overrides });
  await writeCompany(company);
  await getUserReference(owner.id).update({ companyId: company.id });
  return company;
}

/** Writes an open vacancy, posted now, whose contact is the company's owner. */
export async function createTestVacancy(
  company: Company,
  overrides: Partial<Vacancy> = {},
): Promise<Vacancy> {
  const nowMs = Date.now();
  const vacancy = buildVacancy({
    id: randomUUID(),
    companyId: company.id,
    company: toCompanySummary(company),
    contactUserId: company.ownerId,
    createdAt: nowMs,
    updatedAt: nowMs,
    ...overrides,
  });
  await writeVacancies([vacancy]);
  return vacancy;
}
