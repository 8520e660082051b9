import { CITIES } from '@garaa/domain/common/locations';
import type { Block } from '@garaa/domain/profile/block';
import type { Person } from '@garaa/domain/profile/connection';
import type { CvEntry } from '@garaa/domain/profile/cv';
import type { User } from '@garaa/domain/users/user';
import { i18n } from '.';

/** The headline, or the role without one, and the city. */
export function getUserSubtitle({
  headline,
  role,
  city,
}: Pick<User, 'headline' | 'role' | 'city'>): string {
  return `${headline ?? i18n.t(`auth.roles.${role}`)} · ${CITIES[city].name}`;
}

export function getBlockedPerson({ blockedId, blocked }: Block): Person {
  const summary = blocked ?? { displayName: i18n.t('profile.user.privateTitle'), avatarKey: null };
  return { id: blockedId, ...summary };
}

function formatMonth(day: string): string {
  return day.slice(0, 7).replace('-', '.');
}

/** `2025.09 – 2026.06`, or null for an entry without dates. */
export function formatCvPeriod({ startDate, endDate }: CvEntry): string | null {
  if (startDate === null) return null;
  const start = formatMonth(startDate);
  const end = endDate === null ? i18n.t('profile.cv.present') : formatMonth(endDate);
  return start === end ? start : `${start} – ${end}`;
}
