import { getDayEndMs } from '@garaa/domain/common/dates';
import type { Company } from '@garaa/domain/companies/company';
import { decodeShards } from '@garaa/domain/jobs/decodeShards';
import { encodeShards } from '@garaa/domain/jobs/encodeShards';
import type { Vacancy, VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { VacancyIndex } from '@garaa/domain/jobs/vacancyIndex';
import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';

const CREATED_AT_MS = Date.parse('2027-01-04T09:00:00+08:00');

export function buildCompany(overrides: Partial<Company> = {}): Company {
  const name = overrides.name ?? 'Өглөө Кофе';
  return {
    id: 'company',
    name,
    description: 'Хотын төвийн кофе шоп.',
    sizeRange: '11-50',
    city: 'MN11',
    district: 'MN1119',
    address: 'Сөүлийн гудамж 12',
    lat: 47.9145,
    lng: 106.9088,
    logoKey: null,
    ownerId: 'owner',
    isVerified: false,
    memberCount: 1,
    nameKeys: buildNameSearchKeys(name),
    responseMetrics: null,
    createdAt: CREATED_AT_MS,
    ...overrides,
  };
}

/** `deadlineEndsAt` follows `deadline` unless it is given. */
export function buildVacancy(overrides: Partial<Vacancy> = {}): Vacancy {
  return {
    id: 'vacancy',
    companyId: 'company',
    company: { name: 'Өглөө Кофе', logoKey: null, isVerified: false },
    title: 'Бариста',
    type: 'part_time',
    description: 'Кофе бэлтгэж, үйлчлүүлэгчдэд үйлчилнэ.',
    requirements: ['Харилцааны соёлтой'],
    salaryMin: 9000,
    salaryMax: 11_000,
    salaryPeriod: 'hour',
    weekdays: ['mon', 'wed', 'fri'],
    shifts: ['evening'],
    city: 'MN11',
    district: 'MN1119',
    address: 'Сөүлийн гудамж 12',
    lat: 47.9145,
    lng: 106.9088,
    contactUserId: 'owner',
    contactName: 'Д.Сараа',
    deadline: null,
    deadlineEndsAt: overrides.deadline ? getDayEndMs(overrides.deadline) : null,
    status: 'open',
    createdAt: CREATED_AT_MS,
    updatedAt: CREATED_AT_MS,
    ...overrides,
  };
}

/** The index that the phone gets from the shards of `vacancies`. */
export function buildVacancyIndex(vacancies: VacancySummary[]): VacancyIndex {
  return decodeShards(encodeShards(vacancies, 0));
}
