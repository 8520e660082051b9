import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ConfirmProvider';

/** Asks before the screen is left while `hasUnsavedInput`. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
