import { itemsOf, type Page } from "@dfc/client/paging";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ComponentType, type ReactElement, type Ref, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, RefreshControl, StyleSheet, View } from "react-native";
import { isFailure } from "@/lib/api/failure";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Spinner } from "@/shared/ui/spinner/Spinner";
import { StateView, type StateViewProps } from "@/shared/ui/state-view/StateView";
import { useColors } from "@/theme/appearance";
import { SPACE } from "@/theme/scales";
import { useColumnCount } from "@/theme/useColumnCount";
import { usePullToRefresh } from "./usePullToRefresh";

export type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  /** Shown in place of the query's own items, for a list that adds to them or reorders them. */
  items?: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** A `StateView`'s props, or any element. */
  empty: StateViewProps | ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  separator?: ComponentType;
  /** One column for each 360 of width. Use it in a `Screen` with `width="wide"`. */
  isGrid?: boolean;
  /** Room after the last item, to clear a floating button. */
  endSpace?: number;
  /** Defaults to the item's `id`. */
  keyOf?: (item: Item) => string;
  /** Whatever else a pull should refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
};

const idOf = (item: unknown): string => (item as { id: string }).id;
// Otherwise a post that arrives at the top would be left just out of view.
const FOLLOW_TOP = { disabled: true };

export const PagedList = <Item,>({
  query,
  items,
  renderItem,
  empty,
  header,
  separator,
  isGrid,
  endSpace = SPACE.xl,
  keyOf = idOf,
  onRefresh,
  ref,
}: PagedListProps<Item>): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const { whenOnline } = useOnlineAction();
  const frame = useRef<View>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = useColumnCount();
  const columns = isGrid ? columnCount : 1;
  const data = isFailure(query.error, "not_found") ? undefined : query.data;

  const refresh = whenOnline(async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.allSettled([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  });
  usePullToRefresh(frame, refresh);

  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  const emptyView = "message" in empty ? <StateView {...empty} /> : empty;

  return (
    <View ref={frame} style={styles.frame}>
      {isRefreshing && Platform.OS === "web" && (
        <Column padding="md">
          <Spinner />
        </Column>
      )}
      <FlashList
        ref={ref}
        data={items ?? itemsOf(data)}
        keyExtractor={(item) => keyOf(item)}
        numColumns={columns}
        renderItem={({ item, index }) =>
          columns > 1 ? (
            <View style={styles.cell}>{renderItem(item, index)}</View>
          ) : (
            renderItem(item, index)
          )
        }
        ItemSeparatorComponent={columns > 1 ? undefined : separator}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={columns > 1 && styles.overGrid}
        ListEmptyComponent={data ? emptyView : <QueryFallback query={query} />}
        ListFooterComponent={
          <Column align="center" justify="center">
            {query.isFetchingNextPage && (
              <Column padding="lg">
                <Spinner />
              </Column>
            )}
            {query.isFetchNextPageError && !query.isFetchingNextPage && (
              <Button variant="bare" label={t("common.retry")} onPress={loadMore} />
            )}
          </Column>
        }
        contentContainerStyle={{
          paddingBottom: endSpace,
          paddingHorizontal: columns > 1 ? SPACE.sm : 0,
        }}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FOLLOW_TOP}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          Platform.OS === "web" ? undefined : (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.card}
            />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cell: { flex: 1, padding: SPACE.sm },
  overGrid: { marginHorizontal: -SPACE.sm },
});
