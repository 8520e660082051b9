import { DAY_MS, getDay, getDayEndMs, HOUR_MS, MINUTE_MS } from '@garaa/domain/common/dates';
import { toCompanySummary, type Company } from '@garaa/domain/companies/company';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';
import type { Employer } from './employer';
import { getCyclic } from './getCyclic';
import type { Listing } from './readListings';
import type { Role } from './role';
import { ROLES } from './roles';
import { UNVERIFIED_EMPLOYERS } from './unverifiedEmployers';
import { VERIFIED_EMPLOYERS } from './verifiedEmployers';

export const EMPLOYERS = [...VERIFIED_EMPLOYERS, ...UNVERIFIED_EMPLOYERS];

interface Variation {
  id?: string;
  ageMs?: number;
  /** Days from now; negative for a deadline that has passed. */
  deadlineDays?: number | null;
  status?: Vacancy['status'];
  hasPin?: boolean;
  salaryFactor?: number;
}

/** By `{companyId}-{roleId}`. Other seed steps and the end-to-end tests refer to these ids. */
const FIXED_VARIATIONS: Record<string, Variation> = {
  'ugluu-coffee-barista': { id: 'barista', ageMs: 6 * DAY_MS, deadlineDays: 21 },
  'ugluu-coffee-marketing-intern': { id: 'marketing-intern', ageMs: 9 * DAY_MS, deadlineDays: 14 },
  'ugluu-coffee-shift-lead': { id: 'shift-lead', ageMs: 40 * MINUTE_MS },
  'ugluu-coffee-cashier': { id: 'cashier-closed', ageMs: 25 * DAY_MS, status: 'closed' },
  'altan-tavag-waiter': { ageMs: 10 * MINUTE_MS, deadlineDays: 12 },
  'tal-soft-analyst-intern': { ageMs: 30 * MINUTE_MS, deadlineDays: 25 },
  'saran-cinema-usher': { ageMs: 165 * MINUTE_MS, deadlineDays: 9 },
  'khangai-logistics-logistics-intern': { ageMs: 4 * HOUR_MS, deadlineDays: 16 },
  'gerelt-academy-english-tutor': { ageMs: 5 * HOUR_MS },
  'tal-soft-frontend-intern': { id: 'frontend-intern', ageMs: 5 * DAY_MS, deadlineDays: 18 },
  'khangai-logistics-assistant-accountant': { id: 'assistant-accountant', ageMs: 12 * DAY_MS },
  'saran-cinema-cleaner': { ageMs: 20 * DAY_MS, status: 'closed' },
  'hurd-auto-storekeeper': { ageMs: 16 * DAY_MS, status: 'closed' },
  'erch-fitness-promoter': { ageMs: 18 * DAY_MS, deadlineDays: -2 },
};

/** Multiplying by a prime interleaves the companies over the last four weeks. */
function getVariation(index: number): Variation {
  return {
    ageMs: (((index * 37) % 131) * 300 + 45) * MINUTE_MS,
    deadlineDays: index % 4 === 0 ? null : 3 + ((index * 7) % 35),
    hasPin: index % 17 !== 11,
    salaryFactor: getCyclic([1, 1.1, 0.95, 1.05, 1.15], index),
  };
}

function scaleAmount(amount: number | null, factor: number): number | null {
  return amount === null || factor === 1 ? amount : Number((amount * factor).toPrecision(2));
}

function buildVacancy(
  employer: Employer,
  role: Role,
  variation: Variation & { id: string },
  nowMs: number,
): Vacancy {
  const {
    id,
    ageMs = 0,
    deadlineDays = null,
    status = 'open',
    hasPin = true,
    salaryFactor = 1,
  } = variation;
  const { salary, ...details } = role;
  const [salaryMin, salaryMax, salaryPeriod] = salary ?? [null, null, 'month' as const];
  const deadline = deadlineDays === null ? null : getDay(nowMs + deadlineDays * DAY_MS);
  return {
    ...details,
    ...employer.location,
    ...(hasPin ? {} : { lat: null, lng: null }),
    id,
    companyId: employer.id,
    company: toCompanySummary({ ...employer, logoKey: null }),
    salaryMin: scaleAmount(salaryMin, salaryFactor),
    salaryMax: scaleAmount(salaryMax, salaryFactor),
    salaryPeriod,
    address: employer.address,
    contactUserId: employer.owner.id,
    contactName: employer.owner.displayName,
    deadline,
    deadlineEndsAt: deadline === null ? null : getDayEndMs(deadline),
    status,
    createdAt: nowMs - ageMs,
    updatedAt: nowMs - ageMs,
  };
}

export function buildSeedCompanies(nowMs: number): Company[] {
  return EMPLOYERS.map(({ owner, location, roleIds: _roleIds, ...company }, index) => ({
    ...company,
    ...location,
    logoKey: null,
    ownerId: owner.id,
    memberCount: 1,
    nameKeys: buildNameSearchKeys(company.name),
    responseMetrics: null,
    createdAt: nowMs - (200 - index * 6) * DAY_MS,
  }));
}

export function buildSeedVacancies(nowMs: number): Vacancy[] {
  return EMPLOYERS.flatMap((employer) =>
    employer.roleIds.map((roleId) => ({ employer, roleId })),
  ).map(({ employer, roleId }, index) => {
    const id = `${employer.id}-${roleId}`;
    const variation = FIXED_VARIATIONS[id] ?? getVariation(index);
    return buildVacancy(employer, ROLES[roleId], { id, ...variation }, nowMs);
  });
}

/** A vacancy for each listing. The companies of the test logins keep their short lists. */
export function buildListingVacancies(listings: Listing[], nowMs: number): Vacancy[] {
  const employers = EMPLOYERS.filter(
    ({ id, roleIds }) => roleIds.length > 0 && id !== 'ugluu-coffee' && id !== 'tal-soft',
  );
  const roles = Object.values(ROLES);
  return listings.map(({ title, salaryMin, salaryMax }, index) => {
    const employer = getCyclic(employers, index);
    const role: Role = {
      ...getCyclic(roles, index),
      title,
      description: `${employer.name} «${title}» ажлын байранд хүн авна. Ажлын үүрэг, нөхцөлийг ярилцлагаар дэлгэрэнгүй танилцуулна.`,
      requirements: ['Тухайн чиглэлийн мэдлэгтэй', 'Хариуцлагатай, багаар ажилладаг'],
    };
    const variation = { ...getVariation(index), id: `listing-${index + 1}` };
    return {
      ...buildVacancy(employer, role, variation, nowMs),
      salaryMin,
      salaryMax,
      salaryPeriod: 'month',
      // Recent enough for an app that already holds the index to notice, and within the new shards.
      updatedAt: nowMs - MINUTE_MS,
    };
  });
}
