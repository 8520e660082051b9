import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList row that drops a layout event which arrives after the row was removed or moved.
 * FlashList would look up the old index, and throws if the list has become shorter.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (currentIndexRef.current === index) onLayout?.(event);
      }}
    />
  );
}

/** A row of a list of separate cards. It holds the gap itself, which saves a view for each row. */
export function SpacedListCell({ style, ...cellProps }: ListCellProps): ReactElement {
  return (
    <ListCell
      {...cellProps}
      testID="list-row"
      style={[style, styles.cell, cellProps.index > 0 && styles.spaced]}
    />
  );
}

const styles = StyleSheet.create({ cell: { gap: spacing.sm }, spaced: { paddingTop: spacing.md } });
