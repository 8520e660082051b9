import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { sizes, spacing, type Spacing } from '../theme/metrics';
import { Column } from './Column';
import type { ScrollHandler } from './useHeaderCollapse';
import { useRefreshControl } from './useRefreshControl';
import { useTabBarInset } from './useTabBarInset';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  gap?: Spacing;
  /** Full-width content that scrolls above the padded children, such as a cover. */
  header?: ReactNode;
  onRefresh?: () => unknown;
  onScroll?: ScrollHandler;
  children: ReactNode;
}

export function ScrollContent({
  ref,
  gap = 'md',
  header,
  onRefresh,
  onScroll,
  children,
}: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useTabBarInset() + spacing.lg;
  return (
    <ScrollView
      ref={ref}
      refreshControl={refreshControl}
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {header}
      <Column
        gap={gap}
        style={{ flexGrow: 1, paddingTop: spacing.md, paddingHorizontal: sizes.gutter }}
      >
        {children}
      </Column>
    </ScrollView>
  );
}
