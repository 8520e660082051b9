import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createVariantStyles } from '../theme/createVariantStyles';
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
        gapStyles[gap],
        align && (align === 'center' ? styles.centered : { alignItems: align }),
        justify && { justifyContent: justify },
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
const styles = StyleSheet.create({ centered: { alignItems: 'center' }, flex: { flex: 1 } });
