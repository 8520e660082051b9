import { useTranslation } from 'react-i18next';
import type { ConnectionAction } from '../../api/profile/connections';
import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/toast';
import { useChangeConnectionMutation } from '../../queries/profile/connections';

interface ConnectionActions {
  /** Asks first before `remove`, and shows the result or failure as a toast. */
  runAction: (action: ConnectionAction) => Promise<void>;
  pendingAction: ConnectionAction | undefined;
}

export function useConnectionActions(userId: string): ConnectionActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending, variables } = useChangeConnectionMutation(userId);

  function confirmRemoval(): Promise<boolean> {
    return confirm({
      title: t('profile.connections.removeTitle'),
      message: t('profile.connections.removeMessage'),
      confirmLabel: t('profile.connections.actions.remove'),
      isDestructive: true,
    });
  }

  async function runAction(action: ConnectionAction): Promise<void> {
    if (isPending || (action === 'remove' && !(await confirmRemoval()))) return;
    mutate(action, () => showToast(t(`profile.connections.done.${action}`)));
  }

  return { runAction, pendingAction: isPending ? variables : undefined };
}
