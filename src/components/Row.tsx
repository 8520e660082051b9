import type { ReactElement } from 'react';
import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
