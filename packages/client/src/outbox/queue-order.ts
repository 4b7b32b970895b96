interface OrderedEntry {
    id: string;
    queueKey: string;
    dependsOnId: string | null;
    errorCode: string | null;
}

/**
 * Returns the entries that match `predicate`, and their direct and indirect dependants.
 * `entries` is oldest first, so a dependency precedes its dependants.
 */
export function selectWithDependants<Entry extends OrderedEntry>(
    entries: Entry[],
    predicate: (entry: Entry) => boolean,
): Entry[] {
    const selected = new Map<string | null, Entry>();
    for (const entry of entries) {
        if (predicate(entry) || selected.has(entry.dependsOnId)) selected.set(entry.id, entry);
    }
    return [...selected.values()];
}

/**
 * Returns the next entry to send of each queue. Failed entries and their dependants are skipped.
 * A queue whose next entry waits for a queued dependency yields nothing.
 */
export function selectQueueHeads<Entry extends OrderedEntry>(entries: Entry[]): Entry[] {
    const blocked = new Set(selectWithDependants(entries, (entry) => entry.errorCode !== null));
    const heads = new Map<string, Entry>();
    for (const entry of entries) {
        if (!blocked.has(entry) && !heads.has(entry.queueKey)) heads.set(entry.queueKey, entry);
    }
    const unsentIds = new Set<string | null>(entries.map((entry) => entry.id));
    return [...heads.values()].filter((entry) => !unsentIds.has(entry.dependsOnId));
}
