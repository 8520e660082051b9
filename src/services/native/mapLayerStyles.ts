import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import { mapColors } from '../../theme/colors';

function buildCircleStyle(circleColor: string, circleRadius: number): CircleLayerStyle {
  return { circleColor, circleRadius, circleStrokeColor: mapColors.outline, circleStrokeWidth: 3 };
}

export const pinStyle = buildCircleStyle(mapColors.pin, 9);
export const selectedPinStyle = buildCircleStyle(mapColors.selectedPin, 12);
export const userPositionStyle = buildCircleStyle(mapColors.userPosition, 7);
export const clusterStyle = buildCircleStyle(mapColors.cluster, 18);

export const clusterCountStyle: SymbolLayerStyle = {
  textField: ['get', 'point_count_abbreviated'],
  textColor: mapColors.label,
  textSize: 13,
  textAllowOverlap: true,
};
