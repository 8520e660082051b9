import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[wrap ? styles.wrappingRow : styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
