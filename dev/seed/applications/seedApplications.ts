import { getApplicationId } from '@garaa/domain/applications/application';
import { buildNewApplication } from '@garaa/domain/applications/newApplication';
import { STAGES } from '@garaa/domain/applications/stages';
import { DAY_MS, getDay, HOUR_MS, toTimeMs } from '@garaa/domain/common/dates';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { refreshApplicantCounts } from '../../../functions/applications/applicantCounts';
import { requireVacancy } from '../../../functions/applications/applications';
import { refreshResponseMetrics } from '../../../functions/applications/responseMetrics';
import { requireActiveUser } from '../../../functions/users/users';
import { SAMPLE_APPLICATIONS, type SampleApplication } from './sampleApplications';
import { writeApplications, type ApplicationRecord } from './writeApplications';

async function buildRecord(
  vacancy: Vacancy,
  { userId, ageHours, changes = [], interview, fitsSchedule, coverNote }: SampleApplication,
): Promise<ApplicationRecord> {
  const nowMs = Date.now();
  const user = await requireActiveUser(userId);
  const createdAt = nowMs - ageHours * HOUR_MS;
  const history = changes.map(([stage, changeAgeHours, note = null]) => ({
    stage,
    at: nowMs - changeAgeHours * HOUR_MS,
    note,
  }));
  return {
    ...buildNewApplication({
      vacancy,
      user,
      availability: null,
      attemptNumber: 1,
      hasCoverNote: false,
    }),
    id: getApplicationId(vacancy.id, userId, 1),
    coverNote,
    fitsSchedule: fitsSchedule ?? null,
    stage: history.at(-1)?.stage ?? 'submitted',
    history,
    interview: interview
      ? {
          startsAt: toTimeMs(getDay(nowMs + interview.daysAhead * DAY_MS), interview.time),
          address: interview.address,
        }
      : null,
    createdAt,
    updatedAt: history.at(-1)?.at ?? createdAt,
  };
}

export async function seedApplications(): Promise<void> {
  for (const [vacancyId, samples] of Object.entries(SAMPLE_APPLICATIONS)) {
    const vacancy = await requireVacancy(vacancyId);
    await writeApplications(
      await Promise.all(samples.map((sample) => buildRecord(vacancy, sample))),
    );
    await refreshApplicantCounts({ companyId: vacancy.companyId, vacancyId }, STAGES);
    await refreshResponseMetrics(vacancy.companyId);
  }
}
