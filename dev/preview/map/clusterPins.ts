import type { MapPin } from '../../../src/services/componentTypes';
import { getScale, projectCoordinates, type Point } from './projection';

/** Positioned at its first pin, in map units. */
export interface Cluster extends Point {
  pinIds: string[];
}

const CLUSTER_RADIUS_PX = 52;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

/** Adds each pin to the first cluster within the radius; a grid keeps the search linear. */
export function clusterPins(pins: readonly MapPin[], zoom: number): Cluster[] {
  const radius = CLUSTER_RADIUS_PX / getScale(zoom);
  const clustersByCell = new Map<string, Cluster[]>();
  for (const pin of pins) {
    const point = projectCoordinates(pin);
    const getCellKey = (offset: Point): string =>
      `${Math.floor(point.x / radius) + offset.x},${Math.floor(point.y / radius) + offset.y}`;
    const cluster = NEIGHBOUR_OFFSETS.flatMap(
      (offset) => clustersByCell.get(getCellKey(offset)) ?? [],
    ).find(({ x, y }) => Math.hypot(x - point.x, y - point.y) < radius);
    if (cluster) {
      cluster.pinIds.push(pin.id);
    } else {
      const cellKey = getCellKey({ x: 0, y: 0 });
      const cellClusters = clustersByCell.get(cellKey) ?? [];
      clustersByCell.set(cellKey, [...cellClusters, { ...point, pinIds: [pin.id] }]);
    }
  }
  return [...clustersByCell.values()].flat();
}
