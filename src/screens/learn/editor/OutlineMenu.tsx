import type { OutlineItem } from '@garaa/domain/learning/editing';
import type { MoveDirection } from '@garaa/domain/learning/outline';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useMoveItemMutation, usePublishItemMutation } from '../../../queries/learning/editing';

interface OutlineMenuProps {
  itemType: OutlineItem['itemType'];
  item: { id: string; courseId: string; title: string; isPublished: boolean };
  index: number;
  siblingCount: number;
  onEdit: () => void;
}

/** An editor's actions on a course, a chapter or a lesson. */
export function OutlineMenu({
  itemType,
  item,
  index,
  siblingCount,
  onEdit,
}: OutlineMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const move = useMoveItemMutation();
  const publish = usePublishItemMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, isPublished } = item;
  const target = { itemType, itemId: item.id, courseId: item.courseId };

  function moveItem(direction: MoveDirection): void {
    move.mutate({ ...target, direction }, () => showToast(t('learning.editor.moved')));
  }

  function publishItem(): void {
    publish.mutate({ ...target, isPublished: true }, () =>
      showToast(t('learning.editor.published')),
    );
  }

  async function unpublishItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('learning.editor.unpublishTitle'),
      message: t('learning.editor.unpublishMessage', { title }),
      confirmLabel: t('learning.editor.unpublish'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    publish.mutate({ ...target, isPublished: false }, () =>
      showToast(t('learning.editor.unpublished')),
    );
  }

  return (
    <>
      <IconButton
        icon={itemType === 'lesson' ? 'dots-vertical' : 'pencil-outline'}
        variant={itemType === 'course' ? 'onGradient' : 'plain'}
        accessibilityLabel={t('learning.editor.menu', { title })}
        isDisabled={move.isPending || publish.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[
          { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
          index > 0 && {
            label: t('learning.editor.moveUp'),
            icon: 'arrow-up',
            onPress: () => moveItem('up'),
          },
          index < siblingCount - 1 && {
            label: t('learning.editor.moveDown'),
            icon: 'arrow-down',
            onPress: () => moveItem('down'),
          },
          isPublished
            ? {
                label: t('learning.editor.unpublish'),
                icon: 'eye-off-outline',
                isDestructive: true,
                onPress: unpublishItem,
              }
            : { label: t('learning.editor.publish'), icon: 'eye-outline', onPress: publishItem },
        ]}
      />
    </>
  );
}
