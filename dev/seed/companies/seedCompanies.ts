import { requireCompany } from '../../../functions/companies/membership';
import { getCompanyReference } from '../../../functions/companies/references';
import { refreshVacancyCopies } from '../../../functions/companies/refreshVacancyCopies';
import { rebuildVacancyIndex } from '../../../functions/jobs/rebuildVacancyIndex';
import { seedPhoto } from '../seedPhoto';
import { seedUser } from '../users/seedUser';
import { LOGOS } from './logos';

const COMPANY_ID = 'ugluu-coffee';

const COLLEAGUES = [
  { id: 'tuvshin', displayName: 'Б.Түвшин', headline: 'Өглөө Кофе · Ахлах бариста' },
  { id: 'uyanga', displayName: 'Х.Уянга', headline: 'Өглөө Кофе · Маркетинг' },
];

async function seedLogo(companyId: string, svg: string): Promise<void> {
  const { ownerId } = await requireCompany(companyId);
  await getCompanyReference(companyId).update({ logoKey: await seedPhoto(ownerId, 'logo', svg) });
  await refreshVacancyCopies(companyId);
}

/** Adds colleagues and logos to the companies that `seedJobs` wrote. */
export async function seedCompanies(): Promise<void> {
  await Promise.all(
    COLLEAGUES.map((colleague) =>
      seedUser({ ...colleague, role: 'employer', companyId: COMPANY_ID }),
    ),
  );
  await getCompanyReference(COMPANY_ID).update({ memberCount: COLLEAGUES.length + 1 });
  await Promise.all(Object.entries(LOGOS).map(([companyId, svg]) => seedLogo(companyId, svg)));
  await rebuildVacancyIndex();
}
