import type { ReactElement, ReactNode } from "react";

import { getErrorCode } from "@kontor/client/api";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { useTheme } from "../theme";
import { Button } from "./Button";
import { useBottomInset } from "./layout/Screen";
import { Spinner } from "./Spinner";
import { EmptyState } from "./states/EmptyState";
import { QueryFallback, type QueryState } from "./states/QueryFallback";
import { RefreshFailedBanner } from "./states/RefreshFailedBanner";
import { useAsyncAction } from "./use-async-action";

interface ListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "testID"> {
    /** Shown when `items` is empty and `isFiltered` is false. */
    empty: ReactNode;
    /** Follows the last row of a list without pages. */
    footer?: ReactElement;
    getKey: (item: Item) => string;
    /** Scrolls with the rows. */
    header?: ReactElement;
    /** True while a search or filter narrows `items`, so that none means "No results". */
    isFiltered?: boolean;
    /** Undefined until the first load completes. */
    items: readonly Item[] | undefined;
    /** Replaces `query.refetch` as the pull-to-refresh action. */
    onRefresh?: () => unknown;
    query?: PagedQueryState;
    renderItem: (item: Item, index: number) => ReactNode;
}

interface PagedQueryState extends QueryState {
    fetchNextPage?: () => unknown;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    isFetchNextPageError?: boolean;
}

/** A virtualised list of rows, 8 pt apart, with its loading, empty, error and paging states. */
export function List<Item>({
    empty,
    footer,
    getItemType,
    getKey,
    header,
    isFiltered = false,
    items,
    onRefresh,
    query,
    renderItem,
    testID,
}: ListProps<Item>): ReactNode {
    const { colors } = useTheme();
    const bottomInset = useBottomInset();
    const refreshItems = onRefresh ?? query?.refetch;
    const refresh = useAsyncAction(() => refreshItems?.());
    const hasItems = items !== undefined && items.length > 0;
    const emptyState = isFiltered ? <NoResults /> : empty;

    // One FlashList renders every state. A remounted header would lose its focus and a running tap.
    return (
        <>
            {hasItems && query && !isFiltered && hasRefreshFailed(query) && (
                <RefreshFailedBanner onRetry={query.refetch} />
            )}
            <FlashList
                contentContainerStyle={
                    hasItems ? { paddingBottom: bottomInset + 12 } : { flexGrow: 1 }
                }
                data={items}
                getItemType={getItemType}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                keyExtractor={getKey}
                ListEmptyComponent={<>{items ? emptyState : <QueryFallback query={query} />}</>}
                ListFooterComponent={
                    hasItems ? (footer ?? (query && <PagingFooter query={query} />)) : undefined
                }
                ListHeaderComponent={header}
                // FlashList's default anchors the first visible row, which hides a row that moves to index 0.
                maintainVisibleContentPosition={{ disabled: true }}
                onEndReached={() => {
                    if (hasItems && query?.hasNextPage && !query.isFetchingNextPage) {
                        query.fetchNextPage?.();
                    }
                }}
                refreshControl={
                    refreshItems && (
                        <RefreshControl
                            colors={[colors.accentText]}
                            onRefresh={refresh.runAction}
                            progressBackgroundColor={colors.surfaceElevated}
                            refreshing={refresh.isPending}
                            tintColor={colors.textMuted}
                        />
                    )
                }
                renderItem={({ index, item }) => (
                    <View className="px-4 py-1">{renderItem(item, index)}</View>
                )}
                testID={testID}
            />
        </>
    );
}

/** Excludes the failures that `OfflineBanner` and `PagingFooter` report. */
function hasRefreshFailed({ error, isFetchNextPageError }: PagedQueryState): boolean {
    return Boolean(error) && !isFetchNextPageError && getErrorCode(error) !== "network_error";
}

function NoResults(): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="search-outline"
            message={t("noResults.message")}
            title={t("noResults.title")}
        />
    );
}

function PagingFooter({ query }: { query: PagedQueryState }): ReactNode {
    const { t } = useTranslation();
    if (query.isFetchingNextPage) {
        return (
            <View className="p-4">
                <Spinner />
            </View>
        );
    }
    if (!query.hasNextPage) {
        return null;
    }
    return (
        <Button
            label={t(query.isFetchNextPageError ? "loadMoreFailed" : "loadMore")}
            onPress={() => query.fetchNextPage?.()}
            variant="text"
        />
    );
}
