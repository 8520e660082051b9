import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createVariantStyles } from '../theme/createVariantStyles';
import { spacing, type Spacing } from '../theme/metrics';

export interface ColumnProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        paddingX !== 'none' && paddingXStyles[paddingX],
        paddingY !== 'none' && paddingYStyles[paddingY],
        flex && styles.flex,
        style,
      ]}
    />
  );
}

export const gapStyles = createVariantStyles(spacing, (gap) => ({ gap }));
const paddingXStyles = createVariantStyles(spacing, (size) => ({ paddingHorizontal: size }));
const paddingYStyles = createVariantStyles(spacing, (size) => ({ paddingVertical: size }));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({ flex: { flex: 1 } });
