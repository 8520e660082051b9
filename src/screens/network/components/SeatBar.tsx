import type { CommunityEvent } from '@garaa/domain/network/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/ProgressBar';

const NEARLY_FULL_SHARE = 0.9;

/** How full the event is; nothing for an event with no limit. */
export function SeatBar({ event }: { event: CommunityEvent }): ReactElement | null {
  const { t } = useTranslation();
  if (event.capacity === null) return null;
  const takenShare = event.registrationCount / event.capacity;
  return (
    <ProgressBar
      progress={takenShare}
      color={takenShare >= NEARLY_FULL_SHARE ? 'amber' : 'primary'}
      accessibilityLabel={t('network.events.seats')}
    />
  );
}
