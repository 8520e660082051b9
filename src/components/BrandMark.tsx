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
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect x={3} y={35} width={12} height={10} rx={3} fill={fill} opacity={0.5} />
      <Rect x={18} y={26} width={12} height={19} rx={3} fill={fill} opacity={0.75} />
      <Rect x={33} y={17} width={12} height={28} rx={3} fill={fill} />
      <Circle cx={39} cy={8.5} r={5.5} fill={colors.accent} />
    </Svg>
  );
}
