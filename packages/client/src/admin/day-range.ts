import dayjs from "dayjs";

const DATE_FORMAT = "YYYY-MM-DD";

/** Two inclusive dates in the device's time zone. */
export interface DayRange {
    firstDay: string;
    lastDay: string;
}

/** The range of `dayCount` days that ends today. */
export function getRecentDays(dayCount: number): DayRange {
    return {
        firstDay: dayjs()
            .subtract(dayCount - 1, "day")
            .format(DATE_FORMAT),
        lastDay: dayjs().format(DATE_FORMAT),
    };
}

/** The `monthCount` calendar months before the current one, newest first. */
export function listRecentMonths(monthCount: number): DayRange[] {
    return Array.from({ length: monthCount }, (_, index) => {
        const month = dayjs()
            .startOf("month")
            .subtract(index + 1, "month");
        return {
            firstDay: month.format(DATE_FORMAT),
            lastDay: month.endOf("month").format(DATE_FORMAT),
        };
    });
}

export function toTimeRange({ firstDay, lastDay }: DayRange): { from: string; to: string } {
    return { from: dayjs(firstDay).toISOString(), to: dayjs(lastDay).add(1, "day").toISOString() };
}
