import { getApplicationId, type Application } from '@garaa/domain/applications/application';
import { buildNewApplication } from '@garaa/domain/applications/newApplication';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import type { User } from '@garaa/domain/users/user';
import {
  writeApplications,
  type ApplicationRecord,
} from '../../dev/seed/applications/writeApplications';
import { createTestUser } from './createTestUser';
import { createTestCompany, createTestVacancy } from './jobFactories';

/** A first attempt sent now. A later `stage` gets one history entry unless `history` is given. */
export function buildApplication(
  vacancy: Vacancy,
  user: User,
  overrides: Partial<ApplicationRecord> = {},
): ApplicationRecord {
  const { attemptNumber = 1, stage = 'submitted', updatedAt = Date.now() } = overrides;
  return {
    ...buildNewApplication({
      vacancy,
      user,
      availability: null,
      attemptNumber,
      hasCoverNote: false,
    }),
    id: getApplicationId(vacancy.id, user.id, attemptNumber),
    history: stage === 'submitted' ? [] : [{ stage, at: updatedAt, note: null }],
    createdAt: updatedAt,
    updatedAt,
    ...overrides,
  };
}

export async function createTestApplication(
  vacancy: Vacancy,
  user: User,
  overrides?: Partial<ApplicationRecord>,
): Promise<Application> {
  const application = buildApplication(vacancy, user, overrides);
  await writeApplications([application]);
  return application;
}

/** A new employer with a company and one open vacancy. */
export async function createHiringEmployer(overrides?: Partial<Vacancy>) {
  const employer = await createTestUser({ role: 'employer', displayName: 'Д.Сараа' });
  const company = await createTestCompany(employer);
  return { employer, company, vacancy: await createTestVacancy(company, overrides) };
}
