import { getEventPath, isEventScheduled, type ViewedEvent } from '@garaa/domain/network/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { GradientHeader } from '../../../components/GradientHeader';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toast';
import { useCancelEventMutation } from '../../../queries/network/events';
import { spacing } from '../../../theme/metrics';
import { selectGradient } from '../../../theme/seededColors';
import { CoverActions } from './CoverActions';
import { formatCountdown } from './eventText';

export function EventHeader({ event, nowMs }: { event: ViewedEvent; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutate: cancelEvent } = useCancelEventMutation();
  const isScheduled = isEventScheduled(event, nowMs);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('network.events.cancelTitle'),
      message: t('network.events.cancelMessage'),
      confirmLabel: t('network.events.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelEvent({ eventId: event.id }, () => showToast(t('network.events.cancelledToast')));
  }

  const editorActions: SheetAction[] = [
    {
      label: t('network.events.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
    },
    {
      label: t('network.events.cancel'),
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];

  return (
    <GradientHeader
      gradient={isScheduled ? selectGradient(event.id) : 'slate'}
      actions={
        <CoverActions
          title={event.title}
          path={getEventPath(event.id)}
          editorActions={isScheduled ? editorActions : []}
        />
      }
    >
      <Column style={{ paddingTop: spacing.lg, paddingBottom: spacing.xs }}>
        {isScheduled && (
          <Tag tone="onGradient" icon="clock-outline" label={formatCountdown(event, nowMs)} />
        )}
        <AppText role="heading" variant="title" color="onPrimary">
          {event.title}
        </AppText>
      </Column>
    </GradientHeader>
  );
}
