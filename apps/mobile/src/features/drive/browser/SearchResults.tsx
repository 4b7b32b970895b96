import type { ReactNode } from "react";

import { useDriveSearch } from "@kontor/client/drive";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, List, useSearchQuery } from "../../../components";
import { useItemRows } from "../items/use-item-rows";

/** A shorter query finds only whole words. */
const MIN_PREFIX_LENGTH = 3;

export function SearchResults({ query }: { query: string }): ReactNode {
    const { t } = useTranslation("drive");
    const debouncedQuery = useSearchQuery(query);
    const results = useDriveSearch(debouncedQuery);
    const { menu, renderItem } = useItemRows();
    const isOutdated = debouncedQuery !== query || results.isPlaceholderData;
    return (
        <View className="flex-1 pt-2">
            <List
                empty={
                    <EmptyState
                        icon="search-outline"
                        message={t("shortSearch.message")}
                        title={t("shortSearch.title")}
                    />
                }
                getKey={(item) => item.id}
                isFiltered={query.length >= MIN_PREFIX_LENGTH}
                items={isOutdated && results.data?.length === 0 ? undefined : results.data}
                query={results}
                renderItem={renderItem}
            />
            {menu}
        </View>
    );
}
