import { replaceEqualDeep } from "@tanstack/react-query";

/**
 * Returns a function that replaces each item with its equal from the previous call, so that
 * memoised rows do not render again. react-query matches by array index, which an insertion shifts.
 */
export function createIdentityCache<Item>(
    getKey: (item: Item) => string,
): (items: Item[]) => Item[] {
    let previousItems = new Map<string, Item>();
    return (items) => {
        const sharedItems = items.map((item) =>
            replaceEqualDeep(previousItems.get(getKey(item)), item),
        );
        previousItems = new Map(sharedItems.map((item) => [getKey(item), item]));
        return sharedItems;
    };
}
