import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';
import { useLocationAction } from './useLocationAction';

/** Explains why distances are measured from the city centre. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useDevicePosition();
  const action = useLocationAction();
  if (status === 'idle' || status === 'available') return null;
  const message = t(`jobs.search.location.${status}`);
  return status === 'pending' ? (
    <Banner icon="crosshairs-gps" message={message} />
  ) : (
    <Banner tone="amber" icon="map-marker-off-outline" message={message} action={action} />
  );
}
