import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { gradients, type GradientName } from '../theme/gradients';

interface GradientCardProps {
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GradientCard({
  gradient = 'brand',
  style,
  children,
}: GradientCardProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ onGradient, radii, spacing }) => ({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.bar, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 200,
    height: 200,
    borderRadius: radii.full,
    backgroundColor: onGradient.decoration,
    pointerEvents: 'none',
  },
}));
