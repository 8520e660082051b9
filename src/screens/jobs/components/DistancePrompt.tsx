import { getCoordinates, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { formatDistance } from '../../../i18n/vacancyText';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';
import { useLocationAction } from './useLocationAction';

/** The distance to the workplace, or the button that asks for the phone's position. */
export function DistancePrompt({ vacancy }: { vacancy: VacancySummary }): ReactElement | null {
  const { t } = useTranslation();
  const { status, coordinates, requestPosition } = useDevicePosition();
  const action = useLocationAction();
  if (!getCoordinates(vacancy)) return null;

  const distance = formatDistance(vacancy, coordinates);
  if (distance) {
    return <Banner icon="map-marker-distance" message={t('jobs.detail.distance', { distance })} />;
  }
  if (status === 'denied' || status === 'unavailable') {
    return (
      <Banner
        tone="amber"
        icon="map-marker-off-outline"
        message={t(`jobs.detail.noPosition.${status}`)}
        action={action}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon="map-marker-distance"
      label={t('jobs.detail.showDistance')}
      isLoading={status === 'pending'}
      onPress={requestPosition}
    />
  );
}
