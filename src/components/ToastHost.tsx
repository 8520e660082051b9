import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles } from '../theme/createStyles';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Row';

/** Under the header's row, so that a toast never covers the back button. */
const TOP_OFFSET = sizes.touchTarget + spacing.lg;

function ToastCard({ message, isError }: { message?: string; isError?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" padding="md" style={styles.card}>
      <IconTile
        isRound
        size={32}
        icon={isError ? 'alert-circle-outline' : 'check'}
        tone={isError ? 'red' : 'green'}
      />
      <AppText variant="label" flex>
        {message}
      </AppText>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

/** Render once, after the navigator and the sheets. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + TOP_OFFSET} />;
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: sizes.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
