import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodePrompt } from '../../../components/auth/CodePrompt';
import { useCodeForm } from '../../../components/auth/useCodeForm';
import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/form/FormScreen';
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
      <CodePrompt onResend={onResend} />
    </FormScreen>
  );
}
