import dayjs from "dayjs";

/** A date in the device's time zone, as YYYY-MM-DD. Two days compare as strings. */
export type Day = string;

export function toDay(date: Date | dayjs.Dayjs): Day {
    return dayjs(date).format("YYYY-MM-DD");
}

export function addDays(day: Day, dayCount: number): Day {
    return toDay(dayjs(day).add(dayCount, "day"));
}

/** The week of `day`, from Monday to Sunday. */
export function listWeekDays(day: Day): Day[] {
    const dayIndex = (dayjs(day).day() + 6) % 7;
    return Array.from({ length: 7 }, (_, index) => addDays(day, index - dayIndex));
}

/** The six weeks that cover the month of `day`. */
export function listMonthWeeks(day: Day): Day[][] {
    const firstDay = toDay(dayjs(day).startOf("month"));
    return Array.from({ length: 6 }, (_, index) => listWeekDays(addDays(firstDay, index * 7)));
}

export function getDeviceTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
