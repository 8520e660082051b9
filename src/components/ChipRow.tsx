import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { Row } from './Row';

interface ChipRowProps {
  /** Wraps onto further lines instead of scrolling sideways. */
  wrap?: boolean;
  children: ReactNode;
}

/** Place it inside the page gutter: the scrolling form extends to the screen's edges. */
export function ChipRow({ wrap, children }: ChipRowProps): ReactElement {
  if (wrap)
    return (
      <Row wrap style={{ rowGap: 0 }}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: sizes.gutter }}
    >
      {children}
    </ScrollView>
  );
}
