import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface HeartButtonProps {
  isActive: boolean;
  accessibilityLabel: string;
  onPress: () => void;
  count?: number;
  isOnGradient?: boolean;
}

export function HeartButton({
  isActive,
  accessibilityLabel,
  onPress,
  count,
  isOnGradient,
}: HeartButtonProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isActive ? 'heart' : 'secondary';

  function handlePress(): void {
    if (!isActive)
      scale.set(withSequence(withTiming(1.3, { duration: 110 }), withTiming(1, { duration: 160 })));
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isActive}
      onPress={handlePress}
      style={[styles.target, isOnGradient && styles.onGradient]}
    >
      <Animated.View style={animatedStyle}>
        <Icon
          name={isActive ? 'heart' : 'heart-outline'}
          size={24}
          color={isOnGradient ? 'onPrimary' : color}
        />
      </Animated.View>
      {count !== undefined && (
        <AppText variant="label" color={isActive ? 'text' : 'secondary'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ onGradient, radii, sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  onGradient: { borderRadius: radii.control, backgroundColor: onGradient.fill },
}));
