import { useTranslation } from 'react-i18next';
import { useSetBlockedMutation } from '../../queries/profile/blocks';
import { useConfirm } from '../ConfirmProvider';
import { showToast } from '../toast';

interface BlockActions {
  blockUser: (userId: string) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
  isPending: boolean;
}

/** Each action asks first, and shows its result or failure as a toast. */
export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useSetBlockedMutation();

  async function confirmChange(userId: string, action: 'block' | 'unblock'): Promise<void> {
    const isBlocked = action === 'block';
    const isConfirmed = await confirm({
      title: t(`profile.blocks.${action}.title`),
      message: t(`profile.blocks.${action}.message`),
      confirmLabel: t(`profile.blocks.${action}.label`),
      isDestructive: isBlocked,
    });
    if (isConfirmed) {
      mutate({ userId, isBlocked }, () => showToast(t(`profile.blocks.${action}.done`)));
    }
  }

  return {
    blockUser: (userId) => confirmChange(userId, 'block'),
    unblockUser: (userId) => confirmChange(userId, 'unblock'),
    isPending,
  };
}
