import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@garaa/domain/auth/signIn';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Column';
import { FormScreen } from '../../components/form/FormScreen';
import { useCodeForm } from '../../components/auth/useCodeForm';
import { IconTile } from '../../components/IconTile';
import type { RouteProps } from '../../navigation/types';
import { useRequestSignInCodeMutation, useSignInMutation } from '../../queries/auth/mutations';
import { CodeField } from '../../components/auth/CodeField';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';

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
      <Column>
        <AppText variant="display" role="heading">
          {t('auth.code.title')}
        </AppText>
        <Column gap="none">
          <AppText color="secondary">{t('auth.code.description')}</AppText>
          <AppText variant="bodyStrong">{email}</AppText>
        </Column>
      </Column>
      <CodeField />
      <ResendCodeButton onResend={resendCode} />
      <Banner
        tone="blue"
        icon="clock-outline"
        message={t('auth.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
    </FormScreen>
  );
}
