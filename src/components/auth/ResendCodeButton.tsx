import { SECOND_MS } from '@garaa/domain/common/dates';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { showErrorToast, showToast } from '../toast';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Counts down from mounting and from each resend, by the clock, so time in the mail app counts. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(sentAtMs);
  const seconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, nowMs - sentAtMs)) / SECOND_MS);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode(): Promise<void> {
    return onResend().then(() => {
      setSentAtMs(Date.now());
      showToast(t('auth.code.resent'));
    }, showErrorToast);
  }

  if (isWaiting) {
    return (
      <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
        <AppText variant="small" color="secondary" align="center">
          {t('auth.code.resendIn', { seconds })}
        </AppText>
      </Column>
    );
  }
  return <Button variant="text" size="small" label={t('auth.code.resend')} onPress={resendCode} />;
}
