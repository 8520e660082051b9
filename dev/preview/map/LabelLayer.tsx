import type { Coordinates } from '@garaa/domain/common/geo';
import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import type { ReactElement } from 'react';
import { LANDMARKS, type MapLabel } from './geography';
import type { MapPalette } from './palette';
import type { Point } from './projection';

const CITY_LABELS = Object.values(CITIES).map((city) => ({ ...city, name: city.centreName }));
const DISTRICT_LABELS = Object.values(DISTRICTS).map((district) => ({
  ...district,
  name: district.name.toUpperCase(),
}));
const OUTER_CITY_LABELS = CITY_LABELS.filter((city) => city.name !== CITIES.MN11.name);

function selectLabels(zoom: number): MapLabel[] {
  if (zoom < 10) return CITY_LABELS;
  return [...OUTER_CITY_LABELS, ...DISTRICT_LABELS, ...(zoom < 11.5 ? [] : LANDMARKS)];
}

interface LabelLayerProps {
  palette: MapPalette;
  zoom: number;
  getPosition: (coordinates: Coordinates) => Point;
}

export function LabelLayer({ palette, zoom, getPosition }: LabelLayerProps): ReactElement {
  return (
    <g
      aria-hidden
      fill={palette.label}
      stroke={palette.urban}
      strokeWidth={3}
      strokeLinejoin="round"
      paintOrder="stroke"
      fontSize={11}
      textAnchor="middle"
    >
      {selectLabels(zoom).map((label) => (
        <text key={label.name} {...getPosition(label)}>
          {label.name}
        </text>
      ))}
    </g>
  );
}
