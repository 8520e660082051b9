import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { VacancyMapProps } from '../../src/services/componentTypes';

/**
 * Each pin has the test id `map-pin-<id>`. For other events, fire `pinsPress` or `mapPress` on
 * `vacancy-map`; pressing it reports the map's center.
 */
export function FakeVacancyMap({
  accessibilityLabel,
  center,
  pins,
  selectedPinId,
  onPinsPress,
  onMapPress,
}: VacancyMapProps): ReactElement {
  return (
    <Pressable
      testID="vacancy-map"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onMapPress?.(center)}
    >
      {pins.map(({ id }) => (
        <Pressable
          key={id}
          testID={`map-pin-${id}`}
          accessibilityState={{ selected: id === selectedPinId }}
          onPress={() => onPinsPress?.([id])}
        />
      ))}
    </Pressable>
  );
}
