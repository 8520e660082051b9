import type { ConnectionState } from '@garaa/domain/profile/connection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectionAction } from '../../../api/profile/connections';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { useConnectionActions } from '../useConnectionActions';

interface ActionButton {
  action: ConnectionAction;
  variant: 'primary' | 'secondary';
  icon?: IconName;
}

const REQUEST_BUTTON: ActionButton = {
  action: 'request',
  variant: 'primary',
  icon: 'account-plus-outline',
};

const BUTTONS_BY_STATE: Record<ConnectionState, ActionButton[]> = {
  none: [REQUEST_BUTTON],
  // The server's refusal says when a request is possible again.
  cooldown: [REQUEST_BUTTON],
  outgoing: [{ action: 'cancel', variant: 'secondary' }],
  incoming: [
    { action: 'accept', variant: 'primary' },
    { action: 'decline', variant: 'secondary' },
  ],
  // Removal is in the profile's menu.
  connected: [],
};

interface ConnectionButtonsProps {
  userId: string;
  state: ConnectionState;
  /** Tells the buttons of a list's rows apart for a screen reader. */
  personName?: string;
}

/** The buttons that move a connection on from `state`, for a Row. */
export function ConnectionButtons({
  userId,
  state,
  personName,
}: ConnectionButtonsProps): ReactElement[] {
  const { t } = useTranslation();
  const { runAction, pendingAction } = useConnectionActions(userId);
  return BUTTONS_BY_STATE[state].map(({ action, ...buttonProps }) => (
    <Button
      key={action}
      {...buttonProps}
      flex
      size="small"
      label={t(`profile.connections.actions.${action}`)}
      accessibilityLabel={
        personName && `${personName}: ${t(`profile.connections.actions.${action}`)}`
      }
      isLoading={pendingAction === action}
      onPress={() => runAction(action)}
    />
  ));
}
