import { DAY_MS, HOUR_MS } from '@garaa/domain/common/dates';
import { EMPTY_FILTERS, type VacancyFilters } from '@garaa/domain/jobs/filters';
import { buildNewAlert, MAX_ALERT_COUNT } from '@garaa/domain/jobs/jobAlert';
import type { Availability } from '@garaa/domain/jobs/schedule';
import { Timestamp } from 'firebase-admin/firestore';
import { getAccountReference, getUserReference } from '../../../functions/users/users';
import { ROLES } from './roles';

interface SeedAlert extends Partial<VacancyFilters> {
  active?: boolean;
  notifiedAgeMs?: number;
}

const ANU_AVAILABILITY: Availability = {
  morning: ['sat', 'sun'],
  afternoon: ['tue', 'thu', 'sat', 'sun'],
  evening: ['mon', 'wed', 'fri', 'sat', 'sun'],
  night: [],
};

const ANU_SAVED_IDS = ['barista', 'marketing-intern', 'cashier-closed', 'assistant-accountant'];

const ANU_ALERTS: SeedAlert[] = [
  { query: 'Маркетинг', types: ['internship'], notifiedAgeMs: 2 * DAY_MS },
  { types: ['part_time'], districts: ['MN1119', 'MN1110'], fitsFreeTime: true },
  { query: 'Бариста', minSalary: 1_500_000, shifts: ['evening'], active: false },
];

function buildFullAlertList(): SeedAlert[] {
  return Object.values(ROLES)
    .slice(-MAX_ALERT_COUNT)
    .map(({ title, type }) => ({ query: title, types: [type] }));
}

function writeAlerts(userId: string, alerts: SeedAlert[], nowMs: number): Promise<unknown>[] {
  return alerts.map(({ active = true, notifiedAgeMs, ...filters }, index) =>
    getUserReference(userId)
      .collection('jobAlerts')
      .doc(String(index))
      .set({
        ...buildNewAlert({ ...EMPTY_FILTERS, ...filters }, 'exact'),
        active,
        lastNotifiedAt: notifiedAgeMs ? Timestamp.fromMillis(nowMs - notifiedAgeMs) : null,
        createdAt: Timestamp.fromMillis(nowMs - (index + 10) * DAY_MS),
      }),
  );
}

/** Free time, saved jobs and alerts for anu, and the maximum of alerts for temuulen. */
export async function seedJobSeekers(nowMs: number): Promise<void> {
  await Promise.all([
    getAccountReference('anu').update({ availability: ANU_AVAILABILITY }),
    ...ANU_SAVED_IDS.map((vacancyId, index) =>
      getUserReference('anu')
        .collection('savedVacancies')
        .doc(vacancyId)
        .set({ savedAt: Timestamp.fromMillis(nowMs - (index + 1) * HOUR_MS) }),
    ),
    ...writeAlerts('anu', ANU_ALERTS, nowMs),
    ...writeAlerts('temuulen', buildFullAlertList(), nowMs),
  ]);
}
