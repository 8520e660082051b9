import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';
import { getForegroundColor, type ForegroundColor } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  tonal: 'primary',
  danger: 'onPrimary',
  text: 'primary',
} as const;

interface ButtonProps {
  label: string;
  /** Further taps are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the variant's label colour. */
  color?: ForegroundColor;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a Row, which should `wrap` if it has other children. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  color = LABEL_COLORS[variant],
  isLoading,
  isDisabled,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isLoading || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.base, styles[size], styles[variant], flex && styles.flex, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'body'}
        weight={variant === 'text' ? 'medium' : 'semiBold'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  // With `flexShrink` too, Yoga would squeeze the label instead of wrapping the row.
  flex: { flexGrow: 1 },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerFill },
  text: { paddingHorizontal: 0 },
}));
