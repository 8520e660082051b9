import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface PreviousButtonProps {
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** Steps back a page or a question. It is as high as the footer's other buttons. */
export function PreviousButton(props: PreviousButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name="chevron-left" size={24} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
