import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Red, for a badge that sits on an icon. */
  isAlert?: boolean;
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, isAlert }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, isAlert && styles.alert]}>
      <AppText variant="caption" weight="semiBold" color="onPrimary" maxFontSizeMultiplier={1.15}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
  alert: { minWidth: 18, height: 18, backgroundColor: colors.dangerFill },
}));
