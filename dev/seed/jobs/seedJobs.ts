import { rebuildVacancyIndex } from '../../../functions/jobs/rebuildVacancyIndex';
import { PEOPLE } from '../users/people';
import { seedUser } from '../users/seedUser';
import {
  buildListingVacancies,
  buildSeedCompanies,
  buildSeedVacancies,
  EMPLOYERS,
} from './buildSeedJobs';
import type { Employer } from './employer';
import { readListings } from './readListings';
import { seedJobSeekers } from './seedJobSeekers';
import { writeCompany, writeVacancies } from './writeJobs';

function seedOwner({ id, name, owner, location }: Employer): Promise<void> {
  return seedUser({
    ...owner,
    role: 'employer',
    headline: `${name} · Менежер`,
    companyId: id,
    city: location.city,
  });
}

/** Writes the companies, their owners, their vacancies and the index. Safe to repeat. */
export async function seedJobs({ listingsPath }: { listingsPath?: string } = {}): Promise<void> {
  const nowMs = Date.now();
  const listings = listingsPath ? readListings(listingsPath) : [];
  await Promise.all([
    ...EMPLOYERS.filter(({ owner }) => !(owner.id in PEOPLE)).map(seedOwner),
    ...buildSeedCompanies(nowMs).map(writeCompany),
    writeVacancies([...buildSeedVacancies(nowMs), ...buildListingVacancies(listings, nowMs)]),
    seedJobSeekers(nowMs),
  ]);
  await rebuildVacancyIndex();
}
