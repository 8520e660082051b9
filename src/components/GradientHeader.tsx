import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import type { GradientName } from '../theme/gradients';
import { spacing } from '../theme/metrics';
import { Column } from './Column';
import { GradientCard } from './GradientCard';
import { HeaderRow, type HeaderRowProps } from './HeaderRow';
import { LightStatusBar } from './LightStatusBar';

const MAX_TOP_ROW_HEIGHT = 140;
const COLLAPSE_TIMING = { duration: 220 };

interface GradientHeaderProps extends HeaderRowProps {
  gradient?: GradientName;
  /** Replaces the row of back button, title and actions. */
  topRow?: ReactNode;
  /** Hides the top row; see `useHeaderCollapse`. */
  isCollapsed?: boolean;
  /** Square bottom corners, for a cover with an overlapping logo. */
  isCover?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GradientHeader({
  gradient,
  topRow,
  isCollapsed = false,
  isCover,
  style,
  children,
  ...headerRowProps
}: GradientHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const collapseStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isCollapsed ? 0 : MAX_TOP_ROW_HEIGHT, COLLAPSE_TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, COLLAPSE_TIMING),
  }));

  return (
    <GradientCard
      gradient={gradient}
      style={[styles.header, !isCover && styles.rounded, { paddingTop: top + spacing.xs }, style]}
    >
      <LightStatusBar />
      <Animated.View aria-hidden={isCollapsed} style={[styles.topRow, collapseStyle]}>
        <Column paddingY="xs">{topRow ?? <HeaderRow {...headerRowProps} isOnGradient />}</Column>
      </Animated.View>
      {children && <Column gap="md">{children}</Column>}
    </GradientCard>
  );
}

const useStyles = createStyles(({ radii }) => ({
  header: { borderRadius: 0 },
  rounded: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  topRow: { overflow: 'hidden', marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
}));
