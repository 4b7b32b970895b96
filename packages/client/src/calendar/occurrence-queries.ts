import type { UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "../api";
import type { Day } from "./days";
import type { CalendarRange, OccurrenceData } from "./occurrences";

import dayjs from "dayjs";

import { addDays, toDay } from "./days";

const STORED_PAST_MONTH_COUNT = 1;
const STORED_FUTURE_MONTH_COUNT = 12;
const BROWSED_MONTH_COUNT = 3;
const BROWSED_GC_TIME_MS = 5 * 60_000;

export const STORED_OCCURRENCES_KEY = ["events", "stored"];

type OccurrenceQuery = UseQueryOptions<OccurrenceData>;

/** The range that stays on the device, for offline use, reminders and the device calendar. */
export function createStoredQuery(api: Api): OccurrenceQuery {
    return {
        queryKey: STORED_OCCURRENCES_KEY,
        queryFn: () => fetchOccurrences(api, getStoredRange()),
    };
}

/** Selects a query that covers the month of `day` with its adjoining weeks. */
export function selectOccurrenceQuery(
    api: Api,
    day: Day,
): { options: OccurrenceQuery; range: CalendarRange } {
    const month = dayjs(day).startOf("month");
    const storedRange = getStoredRange();
    const { endDay, firstDay } = getMonthRange(month, 1);
    if (firstDay >= storedRange.firstDay && endDay < storedRange.endDay) {
        return { options: createStoredQuery(api), range: storedRange };
    }
    const range = getMonthRange(month, BROWSED_MONTH_COUNT);
    const options = {
        queryKey: ["events", "range", range],
        queryFn: () => fetchOccurrences(api, range),
        gcTime: BROWSED_GC_TIME_MS,
    };
    return { options, range };
}

function getStoredRange(): CalendarRange {
    const firstMonth = dayjs().startOf("month").subtract(STORED_PAST_MONTH_COUNT, "month");
    return getMonthRange(firstMonth, STORED_PAST_MONTH_COUNT + 1 + STORED_FUTURE_MONTH_COUNT);
}

function getMonthRange(firstMonth: dayjs.Dayjs, monthCount: number): CalendarRange {
    return {
        firstDay: toDay(firstMonth.subtract(1, "week")),
        endDay: toDay(firstMonth.add(monthCount, "month")),
    };
}

async function fetchOccurrences(api: Api, range: CalendarRange): Promise<OccurrenceData> {
    // The extra day on each side covers every UTC offset.
    const from = `${addDays(range.firstDay, -1)}T00:00:00Z`;
    const to = `${addDays(range.endDay, 1)}T00:00:00Z`;
    const result: OccurrenceData = { events: [], items: [] };
    let cursor: string | undefined;
    do {
        const { data } = await api.listOccurrences({ cursor, from, to });
        result.events.push(...data.events);
        result.items.push(...data.items);
        cursor = data.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return result;
}
