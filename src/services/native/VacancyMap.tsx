import {
  Camera,
  CircleLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import type { VacancyMapProps } from '../componentTypes';
import { MAX_ZOOM, resolvePress, toFeatureCollection } from './mapFeatures';
import {
  clusterCountStyle,
  clusterStyle,
  pinStyle,
  selectedPinStyle,
  userPositionStyle,
} from './mapLayerStyles';

const CAMERA_ANIMATION_MS = 400;

function VacancyMap({
  accessibilityLabel,
  center,
  zoom,
  pins,
  selectedPinId,
  userPosition,
  isInteractive = true,
  onPinsPress,
  onMapPress,
}: VacancyMapProps): ReactElement {
  const { isDark } = useTheme();
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const cameraRef = useRef<Camera>(null);
  const sourceRef = useRef<ShapeSource>(null);
  const pinCollection = useMemo(() => toFeatureCollection(pins), [pins]);
  // Camera compares the array by identity, and a new one would undo the user's panning.
  const centerCoordinate = useMemo(() => [center.lng, center.lat], [center.lng, center.lat]);

  // Not at launch: on Android this call builds a map view of its own.
  useEffect(() => setTelemetryEnabled(false), []);

  async function handleFeaturePress(feature: GeoJSON.Feature | undefined): Promise<void> {
    if (!feature || !sourceRef.current || !isInteractive) return;
    const outcome = await resolvePress(feature, sourceRef.current);
    if (outcome.kind === 'select') onPinsPress?.(outcome.pinIds);
    else cameraRef.current?.setCamera({ ...outcome.camera, animationDuration });
  }

  function handleMapPress({ geometry }: GeoJSON.Feature<GeoJSON.Point>): void {
    const [lng, lat] = geometry.coordinates;
    if (isInteractive && lat !== undefined && lng !== undefined) onMapPress?.({ lat, lng });
  }

  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onPress={handleMapPress}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate, zoomLevel: zoom }}
        centerCoordinate={centerCoordinate}
        zoomLevel={zoom}
        maxZoomLevel={MAX_ZOOM}
        animationDuration={animationDuration}
      />
      <ShapeSource
        id="user-position"
        shape={toFeatureCollection(userPosition ? [{ id: 'user', ...userPosition }] : [])}
      >
        <CircleLayer id="user-position-circle" style={userPositionStyle} />
      </ShapeSource>
      <ShapeSource
        ref={sourceRef}
        id="vacancies"
        shape={pinCollection}
        cluster
        clusterMaxZoomLevel={MAX_ZOOM}
        onPress={({ features }) => handleFeaturePress(features[0])}
      >
        <CircleLayer id="pin-circle" filter={['has', 'pinId']} style={pinStyle} />
        <CircleLayer
          id="selected-pin-circle"
          filter={['==', ['get', 'pinId'], selectedPinId ?? '']}
          style={selectedPinStyle}
        />
        <CircleLayer id="cluster-circle" filter={['has', 'point_count']} style={clusterStyle} />
        <SymbolLayer id="cluster-count" filter={['has', 'point_count']} style={clusterCountStyle} />
      </ShapeSource>
    </MapView>
  );
}

/** Mapbox crashes on Android if a map mounts before the token is set. */
export function createVacancyMap(accessToken: string): ComponentType<VacancyMapProps> {
  void setAccessToken(accessToken);
  return VacancyMap;
}
