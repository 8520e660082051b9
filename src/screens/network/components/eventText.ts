import { countCalendarDays, getDay } from '@garaa/domain/common/dates';
import { weekdaySchema } from '@garaa/domain/jobs/schedule';
import { countRemainingSeats, type CommunityEvent } from '@garaa/domain/network/event';
import { i18n } from '../../../i18n';

export function formatSeats(event: CommunityEvent): string {
  const count = countRemainingSeats(event);
  const { capacity } = event;
  if (count === null || capacity === null) {
    return i18n.t('network.events.registrationCount', { count: event.registrationCount });
  }
  return count === 0
    ? i18n.t('network.events.noSeats', { capacity })
    : i18n.t('network.events.remainingSeats', { count, capacity });
}

export function formatWeekday({ startsAt }: CommunityEvent): string {
  // `getUTCDay` is 0 on Sunday, which is the last of the options.
  const weekdayIndex = new Date(getDay(startsAt)).getUTCDay() - 1;
  const weekday = weekdaySchema.parse(weekdaySchema.options.at(weekdayIndex));
  return i18n.t('network.events.weekday', { weekday: i18n.t(`jobs.weekdayNames.${weekday}`) });
}

export function formatCountdown({ startsAt }: CommunityEvent, nowMs: number): string {
  const count = countCalendarDays(nowMs, startsAt);
  if (count === 0) return i18n.t('network.events.today');
  return count === 1
    ? i18n.t('network.events.tomorrow')
    : i18n.t('network.events.inDays', { count });
}
