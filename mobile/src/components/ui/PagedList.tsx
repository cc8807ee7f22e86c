import type { Page } from "@hotel-invest/common";
import { FlashList } from "@shopify/flash-list";
import { useNavigation } from "expo-router";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Divider } from "./Card";
import { QueryView, usableData, type Query } from "./QueryView";
import { ErrorState, SkeletonRows } from "./states";
import { useRefresh } from "./useRefresh";

/** What an RTK infinite query hook returns. */
interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  isUninitialized: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item, index: number): ReactElement;
  keyOf(item: Item): string;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
  /** Cards with gaps between them, or edge-to-edge rows with lines. */
  variant?: "cards" | "rows";
}

const Gap = (): ReactElement => <View className="h-3" />;
// Leaves room for a floating button or pill.
const END_SPACE = 88;

function NextPage<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  if (query.isFetchingNextPage) return <SkeletonRows rows={1} />;
  return (
    query.isFetchNextPageError && <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  );
}

/** Goes in a `Screen` with `scroll={false}`. It refreshes on a pull, and on coming back to it. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, keyOf, empty, header, variant = "cards" } = props;
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { refetch, isUninitialized, isFetching } = query;
  const data = usableData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  useEffect(() => {
    if (!isUninitialized && !isFetching) return navigation.addListener("focus", () => refetch());
  }, [navigation, refetch, isUninitialized, isFetching]);
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        variant === "cards" ? (
          <View className="px-4">{renderItem(item, index)}</View>
        ) : (
          renderItem(item, index)
        )
      }
      ItemSeparatorComponent={variant === "cards" ? Gap : Divider}
      ListHeaderComponent={
        header ? (
          <View className="gap-3 px-4 py-3">{header}</View>
        ) : variant === "cards" ? (
          <Gap />
        ) : null
      }
      ListEmptyComponent={
        <View className="px-4 pt-1">
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pt-3" style={{ paddingBottom: bottom + END_SPACE }}>
          <NextPage query={query} />
        </View>
      }
      onEndReached={() => query.hasNextPage && !query.isFetchNextPageError && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={useRefresh(isUninitialized ? undefined : refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
