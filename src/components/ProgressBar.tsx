import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme/theme';
import { getProgressAccessibilityProps, toPercent } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ForegroundColor;
  isOnGradient?: boolean;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'primary',
  isOnGradient,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const percent = toPercent(progress);
  const trackColor = isOnGradient ? theme.onGradient.track : theme.colors.border;
  const fillColor = isOnGradient ? theme.onGradient.progress : getForegroundColor(theme, color);
  const shape = { height: 6, borderRadius: theme.radii.full };
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, percent)}
      style={[shape, { alignSelf: 'stretch', backgroundColor: trackColor }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}
