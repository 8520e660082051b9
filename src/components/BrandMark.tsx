import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

interface BrandMarkProps {
  size?: number;
  isOnGradient?: boolean;
}

/** Three rising steps with a dot above the last. */
export function BrandMark({ size = 32, isOnGradient }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  const fill = isOnGradient ? colors.onPrimary : colors.primary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="29 29 48 48">
      <Rect x={31} y={63} width={14} height={12} rx={3} fill={fill} opacity={0.55} />
      <Rect x={46.5} y={54} width={14} height={21} rx={3} fill={fill} opacity={0.78} />
      <Rect x={62} y={45} width={14} height={30} rx={3} fill={fill} />
      <Circle cx={69} cy={36.5} r={5.5} fill={colors.accent} />
    </Svg>
  );
}
