import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { LabeledAction } from '../../../components/SectionHeader';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../context/ServicesContext';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';

/** What helps after a failed position request: the system's settings, or another attempt. */
export function useLocationAction(): LabeledAction {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const { status, requestPosition } = useDevicePosition();

  function openSettings(): void {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      requestPosition();
    });
    systemActions.openSettings().catch(showErrorToast);
  }

  return status === 'denied'
    ? { label: t('jobs.search.location.openSettings'), onPress: openSettings }
    : { label: t('jobs.search.location.retry'), onPress: requestPosition };
}
