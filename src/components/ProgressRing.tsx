import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme/theme';
import { getProgressAccessibilityProps, toPercent } from './progress';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  color?: ForegroundColor;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = 152,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const theme = useTheme();
  const percent = toPercent(progress);
  const strokeWidth = Math.max(4, size * 0.08);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, percent)}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.colors.border} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={getForegroundColor(theme, color)}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
