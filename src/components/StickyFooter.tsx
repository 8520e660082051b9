import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';
import { Row } from './Row';
import { useTabBarInset } from './useTabBarInset';

interface StickyFooterProps {
  /** A message above the buttons. */
  notice?: ReactNode;
  /** Laid out in a row; give the main button `flex`. */
  children: ReactNode;
}

export function StickyFooter({ notice, children }: StickyFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useTabBarInset() + spacing.md;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {notice}
      <Row wrap>{children}</Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
