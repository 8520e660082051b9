import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@garaa/domain/auth/signIn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Column } from '../Column';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface CodePromptProps {
  /** The address that the user has just typed, so that a typo is noticed. */
  email?: string;
  onResend: () => Promise<unknown>;
}

/** The body of a form that asks for an e-mailed code. */
export function CodePrompt({ email, onResend }: CodePromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column>
        <AppText variant="display" role="heading">
          {t('auth.code.title')}
        </AppText>
        <Column gap="none">
          <AppText color="secondary">{t('auth.code.description')}</AppText>
          {!!email && <AppText variant="bodyStrong">{email}</AppText>}
        </Column>
      </Column>
      <CodeField />
      <ResendCodeButton onResend={onResend} />
      <Banner
        icon="clock-outline"
        message={t('auth.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
    </>
  );
}
