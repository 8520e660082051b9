import type { DeliveryStatus } from '@garaa/domain/chats/thread';
import type { IconName } from '../../../components/Icon';

export const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  read: 'check-all',
  failed: 'alert-circle-outline',
};
