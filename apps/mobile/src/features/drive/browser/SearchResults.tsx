import type { ReactNode } from "react";

import { useDriveSearch } from "@kontor/client/drive";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import { List } from "../../../components";
import { useItemRows } from "../items/use-item-rows";

const SEARCH_DEBOUNCE_MS = 250;

export function SearchResults({ query }: { query: string }): ReactNode {
    const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
    const results = useDriveSearch(debouncedQuery);
    const { menu, renderItem } = useItemRows();
    const isOutdated = debouncedQuery !== query || results.isPlaceholderData;
    return (
        <View className="flex-1 pt-2">
            <List
                empty={null}
                getKey={(item) => item.id}
                isFiltered
                items={isOutdated && results.data?.length === 0 ? undefined : results.data}
                query={results}
                renderItem={renderItem}
            />
            {menu}
        </View>
    );
}
