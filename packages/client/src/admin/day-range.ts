import dayjs from "dayjs";

import { toDay } from "../calendar";

/** Two inclusive dates in the device's time zone. */
export interface DayRange {
    firstDay: string;
    lastDay: string;
}

export function createDayRange(firstDay: Date, lastDay: Date): DayRange {
    return { firstDay: toDay(firstDay), lastDay: toDay(lastDay) };
}

/** The range of `dayCount` days that ends today. */
export function getRecentDays(dayCount: number): DayRange {
    const today = dayjs();
    return createDayRange(today.subtract(dayCount - 1, "day").toDate(), today.toDate());
}

export function toTimeRange({ firstDay, lastDay }: DayRange): { from: string; to: string } {
    return { from: dayjs(firstDay).toISOString(), to: dayjs(lastDay).add(1, "day").toISOString() };
}
