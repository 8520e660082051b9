import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import { memo, useId, type ReactElement } from 'react';
import * as geography from './geography';
import type { MapPalette } from './palette';
import { projectCoordinates } from './projection';

const TOWN_RADIUS = 220;
const TOWN_CENTRES = [
  ...Object.values(CITIES),
  DISTRICTS.MN1113,
  DISTRICTS.MN1101,
  DISTRICTS.MN1104,
].map(projectCoordinates);
const BLOCKS_PATH =
  'M1 1h20v11H1zM23 1h12v11H23zM37 1h22v24H37zM1 14h11v17H1zM14 14h21v7H14zM14 23h21v8H14zM37 27h22v4H37zM1 33h26v12H1zM29 33h13v12H29zM44 33h15v12H44z';

function Line(props: { path: string; color: string; width: number; dash?: string }): ReactElement {
  return (
    <path
      d={props.path}
      fill="none"
      stroke={props.color}
      strokeWidth={props.width}
      strokeDasharray={props.dash}
      strokeLinecap="round"
      vectorEffect="non-scaling-stroke"
    />
  );
}

interface BaseLayerProps {
  palette: MapPalette;
  zoom: number;
}

/** Terrain, water and roads, in map units. */
export const BaseLayer = memo(function BaseLayer({ palette, zoom }: BaseLayerProps): ReactElement {
  const patternId = useId();
  const width = Math.max(0.6, 2.6 * 1.5 ** (zoom - 12));
  const streets = geography.STREETS.join('');
  const avenues = geography.AVENUES.join('');
  return (
    <>
      <pattern
        id={patternId}
        width={60}
        height={46}
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(-6) scale(${zoom < 13 ? 1.2 : 0.6})`}
      >
        <rect width={60} height={46} fill={palette.urban} />
        <path d={BLOCKS_PATH} fill={palette.block} />
      </pattern>
      <g fill={`url(#${patternId})`}>
        <path d={geography.URBAN_AREA} />
        {TOWN_CENTRES.map(({ x, y }) => (
          <circle key={`${x},${y}`} cx={x} cy={y} r={TOWN_RADIUS} />
        ))}
      </g>
      {geography.HILLS.map((path) => (
        <path key={path} d={path} fill={palette.hill} opacity={0.5} />
      ))}
      <path d={geography.PARKS.join('')} fill={palette.park} />
      <Line path={geography.TUUL_RIVER} color={palette.park} width={width * 9} />
      <Line path={geography.TUUL_RIVER} color={palette.water} width={width * 3} />
      <Line path={geography.SELBE_RIVER} color={palette.water} width={width * 1.3} />
      <Line path={geography.RAILWAY} color={palette.label} width={0.6} dash="5 5" />
      <Line path={streets} color={palette.casing} width={width + 1.5} />
      <Line path={streets} color={palette.street} width={width} />
      <Line path={avenues} color={palette.casing} width={width * 1.7 + 1.5} />
      <Line path={avenues} color={palette.avenue} width={width * 1.7} />
    </>
  );
});
