import type { Occurrence } from "./occurrences";

import { useStore } from "zustand";

import { useSession } from "../session";
import { containsWords } from "../text";

/** From last month to a year ahead, by start. Null until the first fetch. */
export function useStoredOccurrences(): Occurrence[] | null {
    return useStore(useSession().services.calendar.occurrenceStore);
}

/** Lists one occurrence per matching event: upcoming ones first, then past ones, latest first. */
export function searchOccurrences(
    occurrences: Occurrence[],
    query: string,
    now: Date,
): Occurrence[] {
    const upcoming = occurrences.filter(({ end }) => end > now);
    const past = occurrences.filter(({ end }) => end <= now).reverse();
    const matchesByEventId = new Map<string, Occurrence>();
    for (const occurrence of [...upcoming, ...past]) {
        const { event, location, notes, title } = occurrence;
        if (
            !matchesByEventId.has(event.id) &&
            containsWords(`${title} ${location} ${notes}`, query)
        ) {
            matchesByEventId.set(event.id, occurrence);
        }
    }
    return [...matchesByEventId.values()];
}
