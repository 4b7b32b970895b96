import type { SessionContext } from "../session";

import { findCutoff } from "../retention";
import { DRIVE_RESOURCE } from "./service";

/** Removes a cached trash list that is older than the period, since all its items have expired. */
export function deleteExpiredTrash({ queryClient }: SessionContext): void {
    const cutoff = findCutoff(queryClient, "trashDays");
    if (cutoff === null) return;
    queryClient.removeQueries({
        queryKey: [DRIVE_RESOURCE, "trash"],
        predicate: ({ state }) => state.dataUpdatedAt < Date.parse(cutoff),
        type: "inactive",
    });
}
