import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from './theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}
