import { fitsAvailability, isAvailabilityEmpty, type Availability } from '../jobs/schedule';
import type { Vacancy } from '../jobs/vacancy';
import { toUserSummary, type User } from '../users/user';
import { getVisibleHeadline, toVacancyCopy, type Application } from './application';

export interface ApplicationSource {
  vacancy: Vacancy;
  user: Pick<User, 'id' | 'displayName' | 'avatarKey' | 'headline' | 'visibility'>;
  availability: Availability | null;
  attemptNumber: number;
  hasCoverNote: boolean;
}

export function checkScheduleFit(
  vacancy: Pick<Vacancy, 'weekdays' | 'shifts'>,
  availability: Availability | null,
): boolean | null {
  const hasSchedule = vacancy.weekdays.length > 0 && vacancy.shifts.length > 0;
  if (!hasSchedule || !availability || isAvailabilityEmpty(availability)) return null;
  return fitsAvailability(vacancy, availability);
}

/** The fields of a new application, as the security rules require them. */
export function buildNewApplication({
  vacancy,
  user,
  availability,
  attemptNumber,
  hasCoverNote,
}: ApplicationSource): Omit<Application, 'id' | 'createdAt' | 'updatedAt'> {
  return {
    vacancyId: vacancy.id,
    companyId: vacancy.companyId,
    userId: user.id,
    cvId: user.id,
    attemptNumber,
    vacancy: toVacancyCopy(vacancy),
    applicant: toUserSummary(user),
    applicantHeadline: getVisibleHeadline(user),
    hasCoverNote,
    fitsSchedule: checkScheduleFit(vacancy, availability),
    stage: 'submitted',
    history: [],
    interview: null,
  };
}
