import { requestSignInCodeContract } from '@garaa/domain/auth/signIn';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FormError } from '../../components/form/FormError';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { useTabBarInset } from '../../components/useTabBarInset';
import type { RouteProps } from '../../navigation/types';
import { useRequestSignInCodeMutation } from '../../queries/auth/mutations';
import { LegalLinks } from './components/LegalLinks';
import { SignInHero } from './components/SignInHero';

/** Keeps the submit button under the field above the keyboard too. */
const KEYBOARD_OFFSET = 110;

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useTabBarInset();
  const requestCode = useRequestSignInCodeMutation();
  const form = useZodForm({
    schema: requestSignInCodeContract.input,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <FormikProvider value={form}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <SignInHero />
        <Column gap="lg" padding="xl">
          <Column>
            <AppText variant="title" role="heading">
              {t('auth.signIn.title')}
            </AppText>
            <AppText variant="small" color="secondary">
              {t('auth.signIn.description')}
            </AppText>
          </Column>
          <FormTextField
            name="email"
            icon="email-outline"
            label={t('auth.signIn.emailLabel')}
            placeholder={t('auth.signIn.emailPlaceholder')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void form.submitForm()}
          />
          {!!form.status && <FormError />}
          <Button
            label={t(form.status ? 'common.retry' : 'auth.signIn.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          <LegalLinks />
        </Column>
      </KeyboardAwareScrollView>
    </FormikProvider>
  );
}
