import type { Coordinates } from '@garaa/domain/common/geo';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../src/context/ThemeContext';
import type { VacancyMapProps } from '../../../src/services/componentTypes';
import { BaseLayer } from './BaseLayer';
import { clusterPins, type Cluster } from './clusterPins';
import { LabelLayer } from './LabelLayer';
import { PinMarker, UserMarker } from './markers';
import { DARK_MAP_PALETTE, LIGHT_MAP_PALETTE } from './palette';
import { getScale, projectCoordinates, unprojectPoint, type Point } from './projection';
import { MAX_ZOOM, useCamera } from './useCamera';

const MARKER_MARGIN_PX = 40;
const CLUSTER_ZOOM_STEP = 2;

/** A drawn stand-in for Mapbox. */
export function SvgVacancyMap(props: VacancyMapProps): ReactElement {
  const { pins, selectedPinId, userPosition, isInteractive = true } = props;
  const palette = useTheme().isDark ? DARK_MAP_PALETTE : LIGHT_MAP_PALETTE;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { camera, setCamera, getEventPoint, gestureHandlers } = useCamera(props.center, props.zoom);
  const scale = getScale(camera.zoom);
  const clusterZoom = Math.floor(camera.zoom);
  const clusters = useMemo(() => clusterPins(pins, clusterZoom), [pins, clusterZoom]);

  const getPointPosition = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - camera.x) * scale,
    y: height / 2 + (y - camera.y) * scale,
  });
  const getPosition = (coordinates: Coordinates): Point =>
    getPointPosition(projectCoordinates(coordinates));
  const isVisible = ({ x, y }: Point): boolean =>
    Math.abs(x - camera.x) * scale < width / 2 + MARKER_MARGIN_PX &&
    Math.abs(y - camera.y) * scale < height / 2 + MARKER_MARGIN_PX;

  function handleClusterPress({ x, y, pinIds }: Cluster): void {
    const clusteredIds = new Set(pinIds);
    const clusteredPins = pins.filter((pin) => clusteredIds.has(pin.id));
    if (clusterPins(clusteredPins, MAX_ZOOM).length === 1) props.onPinsPress?.(pinIds);
    else setCamera({ x, y, zoom: Math.min(MAX_ZOOM, camera.zoom + CLUSTER_ZOOM_STEP) });
  }

  const origin = getPointPosition({ x: 0, y: 0 });
  return (
    <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        data-testid="map"
        role="img"
        aria-label={props.accessibilityLabel}
        width="100%"
        height="100%"
        fontFamily="Rubik-Medium"
        style={{
          position: 'absolute',
          background: palette.land,
          pointerEvents: isInteractive ? 'auto' : 'none',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onClick={(event) => props.onMapPress?.(unprojectPoint(getEventPoint(event)))}
        {...gestureHandlers}
      >
        <g transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
          <BaseLayer palette={palette} zoom={camera.zoom} />
        </g>
        <LabelLayer palette={palette} zoom={camera.zoom} getPosition={getPosition} />
        {clusters.filter(isVisible).map((cluster) => (
          <PinMarker
            key={cluster.pinIds[0]}
            position={getPointPosition(cluster)}
            pinCount={cluster.pinIds.length}
            isSelected={cluster.pinIds.some((pinId) => pinId === selectedPinId)}
            onPress={() => handleClusterPress(cluster)}
          />
        ))}
        {userPosition && <UserMarker position={getPosition(userPosition)} />}
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
