import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      <View style={{ paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.xxs }}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </Card>
  );
}
