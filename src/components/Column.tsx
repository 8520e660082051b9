import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../theme/metrics';

export interface ColumnProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  flex?: boolean;
}

export function Column({
  gap = 'sm',
  padding = 'none',
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        paddingX !== 'none' && { paddingHorizontal: spacing[paddingX] },
        paddingY !== 'none' && { paddingVertical: spacing[paddingY] },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}
