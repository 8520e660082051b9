import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';
import { HeaderRow, type HeaderRowProps } from './HeaderRow';
import { OfflineBanner } from './OfflineBanner';
import { StickyFooter } from './StickyFooter';

export interface ScreenProps extends HeaderRowProps {
  /** Replaces the plain header, usually with a GradientHeader; null shows none. */
  header?: ReactNode;
  /** Pinned under the plain header's title: a search field, tabs or chips. */
  toolbar?: ReactNode;
  /** Buttons for the sticky footer, laid out in a row. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  header,
  toolbar,
  footer,
  children,
  ...headerRowProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {header === undefined ? (
        <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
          <HeaderRow {...headerRowProps} />
          {toolbar}
        </View>
      ) : (
        header
      )}
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
      {footer && <StickyFooter>{footer}</StickyFooter>}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs, gap: spacing.sm },
  body: { flex: 1 },
}));
