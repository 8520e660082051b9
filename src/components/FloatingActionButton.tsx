import type { ReactElement } from 'react';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTabBarInset } from './useTabBarInset';

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingActionButtonProps {
  icon?: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingActionButton({
  icon = 'plus',
  ...touchableProps
}: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarInset() + spacing.lg;
  return (
    <Touchable {...touchableProps} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bar,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.primary,
  },
}));
