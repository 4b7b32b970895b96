import { countOutboxEntries } from "../outbox";
import { useLocalQuery } from "./use-local-query";

/** The number of queued and failed operations, which signing out would erase. */
export function useUnsentCount(): number {
    const { data = 0 } = useLocalQuery({
        queryKey: ["outbox", "count"],
        tables: ["outbox"],
        query: countOutboxEntries,
    });
    return data;
}
