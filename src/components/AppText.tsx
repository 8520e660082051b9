import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme/theme';
import { fonts, typography, type FontWeight, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a Row. */
  flex?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  flex,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: getForegroundColor(theme, color), textAlign: align, maxWidth: '100%' },
        flex ? { flex: 1 } : { flexShrink: 1 },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
