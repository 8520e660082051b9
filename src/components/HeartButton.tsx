import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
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
  const [pulseCount, setPulseCount] = useState(0);
  const color = isActive ? 'heart' : 'secondary';
  const icon = (
    <Icon
      name={isActive ? 'heart' : 'heart-outline'}
      size={24}
      color={isOnGradient ? 'onPrimary' : color}
    />
  );

  function handlePress(): void {
    if (!isActive) setPulseCount(pulseCount + 1);
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isActive}
      onPress={handlePress}
      style={styles.target}
    >
      {isOnGradient && <View style={styles.surface} />}
      {pulseCount === 0 ? icon : <Pulse key={pulseCount}>{icon}</Pulse>}
      {count !== undefined && (
        <AppText variant="label" color={isActive ? 'text' : 'secondary'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** Mounted by a press, so that the rows of a list create no shared value or worklet. */
function Pulse({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSequence(withTiming(1.3, { duration: 110 }), withTiming(1, { duration: 160 })));
  }, [scale]);
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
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
  // Inset as an IconButton's surface is, so that the two match side by side.
  surface: {
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: onGradient.fill,
  },
}));
