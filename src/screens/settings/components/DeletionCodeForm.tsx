import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { CodeField } from '../../../components/auth/CodeField';
import { ResendCodeButton } from '../../../components/auth/ResendCodeButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useCodeForm } from '../../../components/auth/useCodeForm';
import { showToast } from '../../../components/toast';
import { useDeleteAccountMutation } from '../../../queries/auth/mutations';

export function DeletionCodeForm({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccountMutation();
  const form = useCodeForm(async (code) => {
    await deleteAccount.mutateAsync(code);
    showToast(t('settings.deletion.done'));
  });

  return (
    <FormScreen
      isDestructive
      form={form}
      title={t('settings.deletion.title')}
      submitLabel={t('settings.deletion.submit')}
      hasUnsavedInput={false}
      notice={null}
    >
      <Banner tone="red" icon="alert-outline" message={t('settings.deletion.warning')} />
      <AppText color="secondary">{t('settings.deletion.codeDescription')}</AppText>
      <CodeField />
      <ResendCodeButton onResend={onResend} />
    </FormScreen>
  );
}
