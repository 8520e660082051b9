import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualised list looks like a ListGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="list-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {/* In place of the first row's border, so that a recycled row keeps its height. */}
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  row: {
    paddingHorizontal: sizes.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
