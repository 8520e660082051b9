import type { Coordinates } from '@garaa/domain/common/geo';
import type { ShapeSource } from '@rnmapbox/maps';
import { z } from 'zod';
import type { MapPin } from '../componentTypes';

/** The camera stops here too, so pins at one address stay a cluster and never overlap. */
export const MAX_ZOOM = 16;

const pinSchema = z.object({ properties: z.object({ pinId: z.string() }) });
const clusterSchema = z.object({
  geometry: z.object({ coordinates: z.array(z.number()) }),
  properties: z.object({ point_count: z.number() }),
});
const leavesSchema = z.object({ features: z.array(pinSchema) });

type ClusterSource = Pick<ShapeSource, 'getClusterExpansionZoom' | 'getClusterLeaves'>;

export type PressOutcome =
  | { kind: 'select'; pinIds: string[] }
  | { kind: 'zoom'; camera: { centerCoordinate: number[]; zoomLevel: number } };

function toPoint({ lat, lng }: Coordinates): GeoJSON.Point {
  return { type: 'Point', coordinates: [lng, lat] };
}

export function toFeatureCollection(pins: readonly MapPin[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map((pin) => ({
      type: 'Feature',
      geometry: toPoint(pin),
      properties: { pinId: pin.id },
    })),
  };
}

/** A press selects a pin, zooms into a cluster, or selects a cluster that cannot be separated. */
export async function resolvePress(
  feature: GeoJSON.Feature,
  source: ClusterSource,
): Promise<PressOutcome> {
  const cluster = clusterSchema.safeParse(feature).data;
  if (!cluster) return { kind: 'select', pinIds: [pinSchema.parse(feature).properties.pinId] };

  const zoomLevel = await source.getClusterExpansionZoom(feature);
  if (zoomLevel <= MAX_ZOOM) {
    return { kind: 'zoom', camera: { centerCoordinate: cluster.geometry.coordinates, zoomLevel } };
  }
  const leaves = leavesSchema.parse(
    await source.getClusterLeaves(feature, cluster.properties.point_count, 0),
  );
  return { kind: 'select', pinIds: leaves.features.map((leaf) => leaf.properties.pinId) };
}
