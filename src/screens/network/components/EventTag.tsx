import {
  countRemainingSeats,
  type EventStatus,
  type ViewedEvent,
} from '@garaa/domain/network/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/Tag';

const TONES = { open: 'blue', full: 'neutral', past: 'neutral', cancelled: 'red' } as const;

export interface EventStatusProps {
  event: ViewedEvent;
  status: EventStatus;
}

export function EventTag({ event, status }: EventStatusProps): ReactElement {
  const { t } = useTranslation();
  if (event.isRegistered && (status === 'open' || status === 'full')) {
    return <Tag tone="green" icon="check" label={t('network.events.registered')} />;
  }
  const seatCount = countRemainingSeats(event);
  if (status === 'open' && seatCount !== null) {
    return <Tag tone="blue" label={t('network.events.freeSeats', { count: seatCount })} />;
  }
  return <Tag tone={TONES[status]} label={t(`network.events.statuses.${status}`)} />;
}
