import { countCalendarDays } from '@garaa/domain/common/dates';
import { countRemainingSeats, type CommunityEvent } from '@garaa/domain/network/event';
import { i18n } from '../../../i18n';

export function formatSeats(event: CommunityEvent): string {
  const count = countRemainingSeats(event);
  const { capacity } = event;
  return count === null || capacity === null
    ? i18n.t('network.events.registrationCount', { count: event.registrationCount })
    : i18n.t('network.events.remainingSeats', { count, capacity });
}

export function formatCountdown({ startsAt }: CommunityEvent, nowMs: number): string {
  const count = countCalendarDays(nowMs, startsAt);
  if (count === 0) return i18n.t('network.events.today');
  return count === 1
    ? i18n.t('network.events.tomorrow')
    : i18n.t('network.events.inDays', { count });
}
