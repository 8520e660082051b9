import { SIGN_IN_CODE_LENGTH } from '@garaa/domain/auth/signIn';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodePrompt } from '../../components/auth/CodePrompt';
import { useCodeForm } from '../../components/auth/useCodeForm';
import { FormScreen } from '../../components/form/FormScreen';
import { IconTile } from '../../components/IconTile';
import type { RouteProps } from '../../navigation/types';
import { useRequestSignInCodeMutation, useSignInMutation } from '../../queries/auth/mutations';

export function SignInCodeScreen({ route }: RouteProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const requestCode = useRequestSignInCodeMutation();
  const signIn = useSignInMutation(email);
  const form = useCodeForm(signIn.mutateAsync);

  const { submitForm, values } = form;
  useEffect(() => {
    if (values.code.length === SIGN_IN_CODE_LENGTH) void submitForm();
  }, [submitForm, values.code]);

  async function resendCode(): Promise<void> {
    await requestCode.mutateAsync(email);
    form.resetForm();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('auth.code.submit')}
      hasUnsavedInput={false}
      notice={null}
    >
      <IconTile icon="email-fast-outline" size={64} />
      <CodePrompt email={email} onResend={resendCode} />
    </FormScreen>
  );
}
