import { darkColors, darkTones, lightColors, lightTones, onGradientColors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { fonts, typography } from './typography';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  onGradient: onGradientColors,
  shadows: {
    card: '0 1px 3px rgba(17, 24, 39, 0.05)',
    floating: '0 6px 18px rgba(17, 24, 39, 0.16)',
    primary: '0 6px 16px rgba(37, 99, 235, 0.35)',
  },
  spacing,
  radii,
  sizes,
  fonts,
  typography,
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};

export const FOREGROUND_COLORS = [
  'text',
  'secondary',
  'primary',
  'onPrimary',
  'heart',
  'blue',
  'green',
  'amber',
  'red',
  'violet',
  'neutral',
] as const;
export type ForegroundColor = (typeof FOREGROUND_COLORS)[number];

/** Resolves the `color` prop of text and icons. */
export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'text':
    case 'secondary':
    case 'primary':
    case 'onPrimary':
    case 'heart':
      return theme.colors[color];
    default:
      return theme.tones[color].foreground;
  }
}
