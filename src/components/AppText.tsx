import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { createVariantStyles } from '../theme/createVariantStyles';
import { FOREGROUND_COLORS, getForegroundColor, type ForegroundColor } from '../theme/theme';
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
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        flex ? styles.flex : styles.shrink,
        weight && weightStyles[weight],
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = createVariantStyles(typography, (font) => ({ ...font, maxWidth: '100%' }));
const weightStyles = createVariantStyles(fonts, (fontFamily) => ({ fontFamily }));
const styles = StyleSheet.create({ flex: { flex: 1 }, shrink: { flexShrink: 1 } });

const useColorStyles = createStyles((theme) =>
  Object.fromEntries(
    FOREGROUND_COLORS.map((color) => [color, { color: getForegroundColor(theme, color) }]),
  ),
);
