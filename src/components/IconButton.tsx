import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { ForegroundColor } from '../theme/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'secondary',
  outlined: 'text',
  muted: 'secondary',
  filled: 'onPrimary',
  onGradient: 'onPrimary',
} as const;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ForegroundColor;
  isRound?: boolean;
  badgeCount?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isRound,
  badgeCount = 0,
  isSelected,
  onPress,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const glyph = <Icon name={icon} size={22} color={color} />;
  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {variant === 'plain' ? (
        glyph
      ) : (
        <View style={[styles.surface, styles[variant], isRound && styles.round]}>{glyph}</View>
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} isAlert />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, onGradient, radii, sizes, spacing }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  round: { borderRadius: radii.full },
  badge: { position: 'absolute', top: -2, right: -2 },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  muted: { backgroundColor: colors.muted },
  filled: { backgroundColor: colors.primaryFill },
  onGradient: { backgroundColor: onGradient.fill },
}));
