import { countCalendarDays, formatDate, HOUR_MS, MINUTE_MS } from '@garaa/domain/common/dates';
import { i18n } from './index';

/** Today, yesterday or the date, by the Ulaanbaatar calendar. */
export function formatRelativeDay(timeMs: number, nowMs = Date.now()): string {
  const dayCount = countCalendarDays(timeMs, nowMs);
  if (dayCount === 0) return i18n.t('common.time.today');
  return dayCount === 1 ? i18n.t('common.time.yesterday') : formatDate(timeMs);
}

/** Minutes or hours ago within the last 24 hours, then as `formatRelativeDay`. */
export function formatRelativeTime(timeMs: number, nowMs = Date.now()): string {
  const minuteCount = Math.floor((nowMs - timeMs) / MINUTE_MS);
  const hourCount = Math.floor((nowMs - timeMs) / HOUR_MS);
  if (minuteCount < 1) return i18n.t('common.time.now');
  if (hourCount < 1) return i18n.t('common.time.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('common.time.hoursAgo', { count: hourCount });
  return formatRelativeDay(timeMs, nowMs);
}
