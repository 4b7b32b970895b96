import type { QueryKey, UseInfiniteQueryResult } from "@tanstack/react-query";

import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

interface PagedListOptions<Item> {
    /** The first element is the resource name that `resource:changed` carries. */
    queryKey: QueryKey;
    fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>;
    enabled?: boolean;
    staleTime?: number;
    /** Set it for results that must not stay in the offline cache, such as those of a search. */
    gcTime?: number;
    /** Shows the items of the previous key while a new key loads, as a search field needs. */
    keepsPreviousItems?: boolean;
}

export type PagedList<Item> = UseInfiniteQueryResult<Item[]> & {
    /** Safe as a list's `onEndReached`: it does nothing while fetching or after the last page. */
    loadMore: () => void;
};

/** Loads a `{items, nextCursor}` list. `data` holds the items of all loaded pages. */
export function usePagedList<Item>({
    fetchPage,
    keepsPreviousItems,
    ...queryOptions
}: PagedListOptions<Item>): PagedList<Item> {
    const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
        ...queryOptions,
        queryFn: ({ pageParam }) => fetchNonEmptyPage(fetchPage, pageParam),
        // `undefined` would not survive the cache's JSON encoding.
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
        select: flattenPages,
    });
    return {
        ...query,
        loadMore() {
            if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        },
    };
}

/** The server bounds its work per request, so a page before the last one can be empty. */
async function fetchNonEmptyPage<Item>(
    fetchPage: PagedListOptions<Item>["fetchPage"],
    cursor: string | null,
): Promise<Page<Item>> {
    const { data: page } = await fetchPage(cursor ?? undefined);
    if (page.items.length > 0 || page.nextCursor === null) return page;
    return fetchNonEmptyPage(fetchPage, page.nextCursor);
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
    return pages.flatMap((page) => page.items);
}
