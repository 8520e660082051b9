import type { ReactElement } from 'react';
import { mapColors } from '../../../src/theme/colors';
import type { Point } from './projection';

const PIN_PATH = 'M0 0C-4 -7 -14 -13 -14 -23a14 14 0 0 1 28 0C14 -13 4 -7 0 0z';
const BRIEFCASE_PATH = 'M-6 -26h12v8h-12zM-2.5 -26v-3h5v3';

interface MarkerProps {
  position: Point;
}

interface PinMarkerProps extends MarkerProps {
  pinCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One pin, or a circle with the count of a cluster. */
export function PinMarker(props: PinMarkerProps): ReactElement {
  const { position, pinCount, isSelected } = props;
  const unselectedColor = pinCount === 1 ? mapColors.pin : mapColors.cluster;
  const radius = 13 + 2 * String(pinCount).length;
  return (
    <g
      data-testid={pinCount === 1 ? 'map-pin' : 'map-cluster'}
      transform={`translate(${position.x} ${position.y}) scale(${isSelected ? 1.3 : 1})`}
      fill={isSelected ? mapColors.selectedPin : unselectedColor}
      stroke={mapColors.outline}
      strokeWidth={2}
      strokeLinejoin="round"
      cursor="pointer"
      onClick={(event) => {
        event.stopPropagation();
        props.onPress();
      }}
    >
      {pinCount === 1 ? (
        <>
          <path d={PIN_PATH} />
          <path d={BRIEFCASE_PATH} strokeWidth={1.6} />
        </>
      ) : (
        <>
          <circle r={radius + 6} stroke="none" opacity={0.2} />
          <circle r={radius} />
          <text y={4.5} fill={mapColors.label} stroke="none" fontSize={13} textAnchor="middle">
            {pinCount}
          </text>
        </>
      )}
    </g>
  );
}

export function UserMarker({ position }: MarkerProps): ReactElement {
  return (
    <g
      transform={`translate(${position.x} ${position.y})`}
      fill={mapColors.userPosition}
      pointerEvents="none"
    >
      <circle r={22} opacity={0.15} />
      <circle r={7} stroke={mapColors.outline} strokeWidth={3} />
    </g>
  );
}
