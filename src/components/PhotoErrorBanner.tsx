import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/core/errors';
import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../i18n';
import { Banner } from './Banner';
import { showErrorToast } from './toast';

/** Names the cause of `error`, and links to the phone's Settings if photo access is denied. */
export function PhotoErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const message = getErrorMessage(error);
  if (getErrorCode(error) !== 'photo_permission_denied') {
    return <Banner tone="red" message={message} />;
  }
  const openSettings = {
    label: t('settings.title'),
    onPress: () => systemActions.openSettings().catch(showErrorToast),
  };
  return <Banner tone="amber" icon="image-off-outline" message={message} action={openSettings} />;
}
