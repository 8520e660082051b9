import type { Coordinates } from '@garaa/domain/common/geo';
import { CAPITAL_CODE, CITIES } from '@garaa/domain/common/locations';

export interface Point {
  x: number;
  y: number;
}

/** The zoom level at which one map unit is one pixel. */
const BASE_ZOOM = 12;
const ORIGIN = CITIES[CAPITAL_CODE];
// Mapbox draws the world 512 px wide at zoom 0.
const UNITS_PER_LONGITUDE = (512 * 2 ** BASE_ZOOM) / 360;
const UNITS_PER_LATITUDE = UNITS_PER_LONGITUDE / Math.cos((ORIGIN.lat * Math.PI) / 180);

/** An equirectangular projection centred on the capital, where it matches Web Mercator. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * UNITS_PER_LONGITUDE,
    y: (ORIGIN.lat - lat) * UNITS_PER_LATITUDE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: ORIGIN.lat - y / UNITS_PER_LATITUDE, lng: ORIGIN.lng + x / UNITS_PER_LONGITUDE };
}

/** Pixels per map unit. */
export function getScale(zoom: number): number {
  return 2 ** (zoom - BASE_ZOOM);
}
