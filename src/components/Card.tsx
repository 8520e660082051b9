import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { spacing, type Spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { gapStyles } from './Column';
import { Touchable } from './Touchable';

type OptionalPressProps =
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string };

type CardProps = OptionalPressProps & {
  title?: string;
  gap?: Spacing;
  /** Full-width artwork above the content. */
  cover?: ReactNode;
  /** One 44 dp button over the top right corner; the content must leave room for it. */
  action?: ReactNode;
  /** Buttons under the content. Like `action`, they stay outside the pressable area. */
  footer?: ReactNode;
  isPadded?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

export function Card({
  title,
  gap = 'sm',
  cover,
  action,
  footer,
  isPadded = true,
  isSelected,
  style,
  testID,
  children,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [gapStyles[gap], isPadded && styles.padded, !!footer && styles.aboveFooter];
  const body = (
    <>
      {!!title && (
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  const coverAndBody = (
    <>
      {cover}
      <View style={bodyStyle}>{body}</View>
    </>
  );
  return (
    <View testID={testID} style={[styles.card, isSelected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          style={[styles.pressable, !cover && bodyStyle]}
        >
          {cover ? coverAndBody : body}
        </Touchable>
      ) : (
        coverAndBody
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  pressable: { flexGrow: 1 },
  padded: { padding: sizes.cardPadding },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.cardPadding, paddingBottom: spacing.md },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
