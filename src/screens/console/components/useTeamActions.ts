import { AppError } from '@garaa/domain/common/errors';
import type { Member, Team } from '@garaa/domain/companies/team';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { showErrorToast, showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useOpenTab } from '../../../navigation/useOpenTab';
import {
  useLeaveCompanyMutation,
  useRemoveMemberMutation,
  useRevokeInvitationsMutation,
  useTransferOwnershipMutation,
} from '../../../queries/companies/team';

type ActionName = 'remove' | 'transfer' | 'leave' | 'revoke';

interface TeamActions {
  removeMember: (member: Member) => void;
  transferOwnership: (member: Member) => void;
  revokeInvitations: () => void;
  leaveTeam: (team: Team) => void;
}

/** Each action asks first, and reports its result in a toast. */
export function useTeamActions(): TeamActions {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const openTab = useOpenTab();
  const removal = useRemoveMemberMutation();
  const transfer = useTransferOwnershipMutation();
  const revocation = useRevokeInvitationsMutation();
  const departure = useLeaveCompanyMutation();

  async function runConfirmed(
    name: ActionName,
    message: string,
    write: () => Promise<unknown>,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`companies.team.${name}.title`),
      message,
      confirmLabel: t(`companies.team.${name}.label`),
      isDestructive: true,
    });
    if (isConfirmed)
      await write().then(() => showToast(t(`companies.team.${name}.done`)), showErrorToast);
  }

  return {
    removeMember({ id, displayName }) {
      const message = t('companies.team.remove.message', { name: displayName });
      void runConfirmed('remove', message, () => removal.mutateAsync({ userId: id }));
    },
    transferOwnership({ id, displayName }) {
      const message = t('companies.team.transfer.message', { name: displayName });
      void runConfirmed('transfer', message, () => transfer.mutateAsync({ userId: id }));
    },
    revokeInvitations() {
      const message = t('companies.team.revoke.message');
      void runConfirmed('revoke', message, () => revocation.mutateAsync(null));
    },
    leaveTeam({ ownerId, members }) {
      const isLastMember = members.length === 1;
      if (ownerId === user.id && !isLastMember) {
        showErrorToast(new AppError('owner_cannot_leave', `userId=${user.id} owns the company`));
        return;
      }
      const message = t(`companies.team.leave.${isLastMember ? 'lastMemberMessage' : 'message'}`);
      void runConfirmed('leave', message, async () => {
        await departure.mutateAsync(null);
        openTab('Console');
      });
    },
  };
}
