import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ConfirmProvider';

/** Asks before a form drops the item named `label` with all of its fields. */
export function useConfirmRemoval(): (label: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (label) =>
    confirm({
      title: t('common.form.removeTitle', { label }),
      message: t('common.form.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
