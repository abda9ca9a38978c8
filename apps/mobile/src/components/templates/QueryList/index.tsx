import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { Column } from '@/components/atoms';
import { LoadingCards, QueryFallback, SectionHeading } from '@/components/molecules';
import type { ScreenQuery } from '@/data/queryClient';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

type Paging = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

type Props<Item> = {
  /** An infinite query loads its next page as the end comes near. */
  query: ScreenQuery & Partial<Paging>;
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so give one that holds state a `key`. */
  renderItem: (item: Item) => ReactNode;
  /** Neighbours with the same heading share it. */
  headingOf?: (item: Item) => string;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  empty: ReactNode;
  /** The header draws the skeleton and the error itself. */
  hasOwnFallback?: boolean;
  skeletonHeights?: number[];
  onContentSizeChange?: (width: number, height: number) => void;
  ref?: Ref<FlashListRef<Item>>;
};

/** A list drawn from one query, with its skeleton, empty state, error and pull to refresh. */
export function QueryList<Item>({
  query,
  items = [],
  keyOf,
  renderItem,
  headingOf,
  header,
  empty,
  hasOwnFallback,
  skeletonHeights,
  onContentSizeChange,
  ref,
}: Props<Item>): ReactNode {
  const refreshControl = usePullToRefresh(query.refetch);
  const headings = headingOf ? items.map(headingOf) : [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = headings[index];
    const startsSection = heading !== undefined && heading !== headings[index - 1];
    return (
      <Column style={styles.row}>
        {startsSection && <SectionHeading title={heading} />}
        {renderItem(item)}
      </Column>
    );
  }

  function loadMore(): void {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyExtractor={keyOf}
      ListEmptyComponent={
        <View style={styles.row}>
          {query.data === undefined && !hasOwnFallback ? (
            <QueryFallback query={query} skeletonHeights={skeletonHeights} />
          ) : (
            empty
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.row}>
          {query.isFetchingNextPage && <LoadingCards heights={[72]} />}
        </View>
      }
      ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
      // Otherwise a row that arrives at the top would be hidden above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      onContentSizeChange={onContentSizeChange}
      onEndReached={loadMore}
      ref={ref}
      refreshControl={refreshControl}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  row: { paddingHorizontal: space.edge, paddingBottom: space.md },
});
