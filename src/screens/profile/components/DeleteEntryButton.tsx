import type { CvEntry } from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useDeleteCvEntryMutation } from '../../../queries/profile/cv';

interface DeleteEntryButtonProps {
  entry: CvEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteEntry = useDeleteCvEntryMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.cv.deleteTitle'),
      message: t('profile.cv.deleteMessage', { title: entry.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEntry.mutate(entry.id, () => {
      showToast(t('profile.cv.deleted'));
      onDeleted();
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      variant="outlined"
      color="red"
      accessibilityLabel={t('profile.cv.deleteEntry', { title: entry.title })}
      isDisabled={deleteEntry.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
