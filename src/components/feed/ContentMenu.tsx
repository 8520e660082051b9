import type { ReportTarget } from '@garaa/domain/moderation/report';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { AppMutation } from '../../queries/core/useAppMutation';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useConfirm } from '../ConfirmProvider';
import { IconButton } from '../IconButton';
import { useBlockActions } from '../profile/useBlockActions';
import { showToast } from '../toast';

interface ContentMenuProps {
  target: ReportTarget & { targetType: 'post' | 'comment' };
  authorId: string;
  /** Takes the target's id. */
  deleteMutation: AppMutation<string, void>;
  onDeleted?: () => void;
  firstAction?: SheetAction | false;
}

/** The menu of a post or comment: its author deletes it, and others report it or block the author. */
export function ContentMenu(props: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t('common.more')}
        isDisabled={props.deleteMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ContentActions {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Mounted by a press, so that the rows of a list do not each prepare these actions. */
function ContentActions({
  target,
  authorId,
  deleteMutation,
  onDeleted,
  firstAction = false,
  onClose,
}: ContentMenuProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { blockUser } = useBlockActions();
  const isOwn = useCurrentUser().id === authorId;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`feed.${target.targetType}.deleteTitle`),
      message: t(`feed.${target.targetType}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(target.targetId, () => {
      showToast(t(`feed.${target.targetType}.deleted`));
      onDeleted?.();
    });
  }

  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      actions={[
        firstAction,
        isOwn && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
        !isOwn && {
          label: t('moderation.report'),
          icon: 'flag-outline',
          onPress: () => navigation.navigate('ReportForm', target),
        },
        !isOwn && {
          label: t('profile.blocks.block.label'),
          icon: 'account-cancel-outline',
          isDestructive: true,
          onPress: () => blockUser(authorId),
        },
      ]}
    />
  );
}
