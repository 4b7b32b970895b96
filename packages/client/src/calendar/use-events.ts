import type { QueryClient, UseQueryResult } from "@tanstack/react-query";

import type { GetAvailabilityBody } from "../api";
import type { Day } from "./days";
import type { Occurrence, OccurrenceData } from "./occurrences";

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { getErrorCode } from "../api";
import { useSession } from "../session";
import { selectOccurrenceQuery, STORED_OCCURRENCES_KEY } from "./occurrence-queries";
import { groupByDay, toOccurrence, toOccurrences } from "./occurrences";

/** Without `recurrenceId`, the key of a whole event. */
export interface EventKey {
    eventId: string;
    recurrenceId?: string;
}

type QueryState = Pick<UseQueryResult, "error" | "refetch">;

export interface CalendarDays extends QueryState {
    /** The first day after the loaded range. */
    endDay: Day;
    occurrencesByDay: ReadonlyMap<Day, Occurrence[]> | undefined;
}

/** Loads at least the month of `day` with its adjoining weeks. */
export function useCalendarDays(day: Day): CalendarDays {
    const { api, userId } = useSession();
    const { options, range } = useMemo(() => selectOccurrenceQuery(api, day), [api, day]);
    const { data, error, refetch } = useQuery(options);
    const { endDay, firstDay } = range;
    const occurrencesByDay = useMemo(
        () => data && groupByDay(toOccurrences(data, userId), { endDay, firstDay }),
        [data, endDay, firstDay, userId],
    );
    return { endDay, error, occurrencesByDay, refetch };
}

/** `occurrence` is undefined while loading, and null if the member has no such event. */
export function useOccurrence(
    key: EventKey,
): QueryState & { occurrence: Occurrence | null | undefined } {
    const { api, queryClient, userId } = useSession();
    const { eventId, recurrenceId } = key;
    const { data, error, refetch } = useQuery({
        queryKey: ["events", "details", eventId, recurrenceId],
        queryFn: async () => (await api.getEvent(eventId, { recurrenceId })).data,
        initialData: () => findStoredDetails(queryClient, key),
        staleTime: 0,
        gcTime: 0,
    });
    const isMissing = error !== null && getErrorCode(error) === "not_found";
    return { error, occurrence: isMissing ? null : data && toOccurrence(data, userId), refetch };
}

/** Undefined until the server has answered. */
export function useBusyUserIds(request: GetAvailabilityBody): string[] | undefined {
    const { api } = useSession();
    return useQuery({
        queryKey: ["events", "availability", request],
        queryFn: async () => (await api.getAvailability(request)).data.busyUserIds,
        enabled: request.userIds.length > 0 && request.from < request.to,
        gcTime: 0,
    }).data;
}

function findStoredDetails(queryClient: QueryClient, { eventId, recurrenceId }: EventKey) {
    const data = queryClient.getQueryData<OccurrenceData>(STORED_OCCURRENCES_KEY);
    const event = data?.events.find(({ id }) => id === eventId);
    const occurrence = data?.items.find(
        (item) =>
            item.eventId === eventId &&
            (recurrenceId === undefined ? !event?.isRecurring : item.recurrenceId === recurrenceId),
    );
    return event && occurrence && { event, occurrence };
}
