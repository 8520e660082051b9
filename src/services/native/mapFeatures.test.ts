import { resolvePress, toFeatureCollection } from './mapFeatures';

const pinCollection = toFeatureCollection([
  { id: 'a', lat: 47.9, lng: 106.9 },
  { id: 'b', lat: 47.9, lng: 106.9 },
]);

const cluster = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [106.9, 47.9] },
  properties: { cluster: true, cluster_id: 7, point_count: 2 },
};

function buildSource(expansionZoom) {
  return {
    getClusterExpansionZoom: async () => expansionZoom,
    getClusterLeaves: async (_cluster, limit) => ({
      type: 'FeatureCollection',
      features: pinCollection.features.slice(0, limit),
    }),
  };
}

test('puts the longitude first', () => {
  expect(pinCollection.features[0].geometry.coordinates).toEqual([106.9, 47.9]);
});

test('selects a pressed pin', async () => {
  expect(await resolvePress(pinCollection.features[1], buildSource(12))).toEqual({
    kind: 'select',
    pinIds: ['b'],
  });
});

test('zooms into a cluster that separates at the maximum zoom', async () => {
  expect(await resolvePress(cluster, buildSource(16))).toEqual({
    kind: 'zoom',
    camera: { centerCoordinate: [106.9, 47.9], zoomLevel: 16 },
  });
});

test('selects every pin of a cluster that zooming cannot separate', async () => {
  expect(await resolvePress(cluster, buildSource(17))).toEqual({
    kind: 'select',
    pinIds: ['a', 'b'],
  });
});
