import { getDayEndMs, HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { isDeadlinePast, type ManagedVacancy } from '@garaa/domain/companies/vacancyInput';
import { Timestamp } from 'firebase-admin/firestore';
import type { RateLimit } from '../core/rateLimit';

/** A published vacancy notifies the owners of matching alerts. */
export const VACANCY_RATE_LIMIT: RateLimit = { maxCount: 60, windowMs: HOUR_MS };

export function assertVacancyEditable(vacancy: ManagedVacancy, companyId: string): void {
  if (vacancy.companyId !== companyId) {
    throw new AppError('forbidden', `vacancyId=${vacancy.id} is not of companyId=${companyId}`);
  }
  if (vacancy.isClosedByModerator) {
    throw new AppError('vacancy_closed_by_moderator', `A moderator closed vacancyId=${vacancy.id}`);
  }
}

export function assertDeadlineAhead(deadline: string | null): void {
  if (!isDeadlinePast(deadline, Date.now())) return;
  throw new AppError('deadline_in_past', `deadline=${deadline} has ended`);
}

export function getDeadlineEnd(deadline: string | null): Timestamp | null {
  return deadline === null ? null : Timestamp.fromMillis(getDayEndMs(deadline));
}
