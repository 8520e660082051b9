import type { Coordinates } from '@garaa/domain/common/geo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { radii } from '../../theme/metrics';

const MAP_HEIGHT = 150;
const MAP_ZOOM = 14;

interface PinMapProps {
  pin: Coordinates | null;
  accessibilityLabel: string;
}

/** A small, still map around one pin; nothing without a pin or a map service. */
export function PinMap({ pin, accessibilityLabel }: PinMapProps): ReactElement | null {
  const { VacancyMap } = useServices();
  if (!VacancyMap || !pin) return null;
  return (
    <View style={{ height: MAP_HEIGHT, borderRadius: radii.control, overflow: 'hidden' }}>
      <VacancyMap
        accessibilityLabel={accessibilityLabel}
        center={pin}
        zoom={MAP_ZOOM}
        pins={[{ id: 'pin', ...pin }]}
        isInteractive={false}
      />
    </View>
  );
}
