import type { EventStatus, ViewedEvent } from '@garaa/domain/network/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { showToast } from '../../../components/toast';
import { useRegistrationMutation } from '../../../queries/network/events';

interface RegistrationButtonProps {
  event: ViewedEvent;
  status: EventStatus;
  isCompact?: boolean;
}

/** Registers for a scheduled event, or gives the seat up. */
export function RegistrationButton({
  event,
  status,
  isCompact,
}: RegistrationButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useRegistrationMutation();
  const sharedProps = {
    flex: !isCompact,
    size: isCompact ? 'small' : 'regular',
    isLoading: isPending,
  } as const;

  function setRegistered(isRegistered: boolean): void {
    mutate({ eventId: event.id, isRegistered }, () =>
      showToast(t(`network.events.${isRegistered ? 'registeredToast' : 'unregisteredToast'}`)),
    );
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('network.events.unregisterTitle'),
      message: t('network.events.unregisterMessage'),
      confirmLabel: t('network.events.unregister'),
      isDestructive: true,
    });
    if (isConfirmed) setRegistered(false);
  }

  return event.isRegistered ? (
    <Button
      {...sharedProps}
      variant="secondary"
      color="red"
      label={t('network.events.unregister')}
      onPress={confirmCancellation}
    />
  ) : (
    <Button
      {...sharedProps}
      label={t(status === 'full' ? 'network.events.statuses.full' : 'network.events.register')}
      isDisabled={status === 'full'}
      onPress={() => setRegistered(true)}
    />
  );
}
