import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { sizes, spacing } from '../theme/metrics';
import { CardSkeleton } from './CardSkeleton';
import { Column } from './Column';
import { Deferred, useIsAfterFirstRender } from './Deferred';
import { FLOATING_BUTTON_SIZE } from './FloatingActionButton';
import { GroupedRow } from './GroupedRow';
import { ListCell, SpacedListCell } from './ListCell';
import { NextPageStatus } from './NextPageStatus';
import { QueryFallback } from './QueryFallback';
import { getVisibleData, type PaginatedQueryState } from './queryState';
import { RowSkeleton } from './RowSkeleton';
import type { ScrollHandler } from './useHeaderCollapse';
import { useNextPageRequest } from './useNextPageRequest';
import { useRefreshControl } from './useRefreshControl';
import { useTabBarInset } from './useTabBarInset';

/** About one card beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;
/** The default of 2 rows costs a render and a layout pass for each pair in the first viewport. */
const INITIAL_DRAW = { initialDrawBatchSize: 10 };
const FIRST_FRAME_ROW_COUNT = 2;

interface PaginatedListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: PaginatedQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list and stays visible in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Draws the rows as one card with dividers instead of separate cards. */
  isGrouped?: boolean;
  hasFloatingButton?: boolean;
  /** For a pushed screen: two rows are in its first frame, and the rest mount as it slides in. */
  hasDeferredRows?: boolean;
  onScroll?: ScrollHandler;
  testID?: string;
}

export function PaginatedList<Item>({
  query,
  items,
  renderItem,
  empty,
  isGrouped,
  skeleton = isGrouped ? <RowSkeleton /> : <CardSkeleton />,
  header,
  footer,
  hasFloatingButton,
  hasDeferredRows,
  ...listProps
}: PaginatedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(() => query.refetch());
  const bottomInset =
    useTabBarInset() + (hasFloatingButton ? FLOATING_BUTTON_SIZE + spacing.lg : 0);
  const hasData = getVisibleData(query) !== undefined;
  const requestNextPage = useNextPageRequest(query);
  const isTruncated = !useIsAfterFirstRender() && hasDeferredRows;
  const rows = isTruncated ? items.slice(0, FIRST_FRAME_ROW_COUNT) : items;

  return (
    <FlashList
      {...listProps}
      data={hasData ? rows : []}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          renderItem(item, index)
        )
      }
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={{ paddingBottom: spacing.md }}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <>{hasData ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={
        <Column gap="md" style={{ paddingTop: spacing.md }}>
          <NextPageStatus query={query} />
          <Deferred>{footer}</Deferred>
        </Column>
      }
      CellRendererComponent={isGrouped ? ListCell : SpacedListCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW}
      onEndReached={isTruncated ? undefined : requestNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // New items arrive at the top, where anchoring would scroll them out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingTop: spacing.md,
        paddingBottom: bottomInset + spacing.xs,
      }}
    />
  );
}
