import { withTimeout } from '@garaa/domain/common/async';
import type { Coordinates } from '@garaa/domain/common/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import type { PositionResult } from '../../../services/types';

const MAP_ZOOM = 14;
const POSITION_TIMEOUT_MS = 15_000;

interface PinPickerProps {
  initialPin: Coordinates | null;
  defaultCenter: Coordinates;
  onPick: (pin: Coordinates) => void;
  onClose: () => void;
}

/** A sheet that places a pin by a tap on the map, or at the phone's position. */
export function PinPicker({
  initialPin,
  defaultCenter,
  onPick,
  onClose,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const { VacancyMap, locationProvider } = useServices();
  const [pin, setPin] = useState(initialPin);
  // Apart from `pin`, so that a tap does not move the map under the finger.
  const [center, setCenter] = useState(initialPin ?? defaultCenter);
  const [positionStatus, setPositionStatus] = useState<PositionResult['status'] | 'pending'>();

  async function moveToPosition(): Promise<void> {
    setPositionStatus('pending');
    const position = await withTimeout(
      locationProvider.requestPosition(),
      POSITION_TIMEOUT_MS,
    ).catch((): PositionResult => ({ status: 'unavailable' }));
    setPositionStatus(position.status);
    if (position.status !== 'available') return;
    setPin(position.coordinates);
    setCenter(position.coordinates);
  }

  function confirmPin(): void {
    if (pin) onPick(pin);
    onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('companies.location.addPin')}
      heightPercent={VacancyMap ? 90 : 60}
      footer={
        <Button
          flex
          label={t('companies.location.confirmPin')}
          isDisabled={!pin}
          onPress={confirmPin}
        />
      }
    >
      <Column paddingX="lg" paddingY="md">
        <AppText variant="small" color="secondary">
          {t(VacancyMap ? 'companies.location.pickerHelp' : 'companies.location.noMap')}
        </AppText>
        <Button
          size="small"
          variant="tonal"
          icon={positionStatus === 'available' ? 'check' : 'crosshairs-gps'}
          label={t('companies.location.locate')}
          isLoading={positionStatus === 'pending'}
          onPress={moveToPosition}
        />
        {(positionStatus === 'denied' || positionStatus === 'unavailable') && (
          <Banner tone="amber" message={t(`companies.location.positionErrors.${positionStatus}`)} />
        )}
      </Column>
      {VacancyMap && (
        <Column flex>
          <VacancyMap
            accessibilityLabel={t('companies.location.pickerHelp')}
            center={center}
            zoom={MAP_ZOOM}
            pins={pin ? [{ id: 'pin', ...pin }] : []}
            selectedPinId="pin"
            onMapPress={setPin}
          />
        </Column>
      )}
    </Sheet>
  );
}
