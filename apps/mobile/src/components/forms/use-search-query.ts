import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the trimmed `searchText` of a search field, debounced. */
export function useSearchQuery(searchText: string): string {
    return useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS)[0];
}
