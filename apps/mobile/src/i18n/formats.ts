import type { TFunction } from "i18next";

import dayjs from "dayjs";

/** A date-only string such as "2027-01-09" is read in the device's time zone. */
type DateInput = Date | number | string;

/** The examples are for the locale en-GB. A date outside the current year includes its year. */
export interface Formats {
    /** "7 Jan" */
    formatDate: (value: DateInput) => string;
    /** Any other combination of fields, such as `{ month: "long" }`. */
    formatDateFields: (value: DateInput, options: Intl.DateTimeFormatOptions) => string;
    /** "7 Jan, 09:41" */
    formatDateTime: (value: DateInput) => string;
    /** "Today", "Yesterday", "Tomorrow" or "Monday 11 January" */
    formatDay: (value: DateInput) => string;
    /** "04:18" or "1:04:18" */
    formatDuration: (seconds: number) => string;
    /** "412 KB" or "2.4 MB" */
    formatFileSize: (sizeBytes: number) => string;
    /** "18,204" */
    formatNumber: (value: number) => string;
    /** "just now", "5 min ago", "in 3 h", "2 days ago" */
    formatRelativeTime: (value: DateInput) => string;
    /** "09:41" */
    formatTime: (value: DateInput) => string;
    /** For list rows: "09:41" today, then "Yesterday", "Thu" and "5 Jan" */
    formatTimestamp: (value: DateInput) => string;
    /** "Mon 11 Jan" */
    formatWeekdayDate: (value: DateInput) => string;
}

const SIZE_UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;
const SIZE_UNIT_FACTOR = 1024;
const RELATIVE_UNITS = ["day", "hour", "minute"] as const;
const ADJACENT_DAY_KEYS = ["yesterday", "today", "tomorrow"] as const;

/** Uses only `Intl.DateTimeFormat` and `Intl.NumberFormat`: Hermes has no `RelativeTimeFormat`. */
export function createFormats(locale: string, t: TFunction): Formats {
    const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
    // Constructing a DateTimeFormat is a slow native call in Hermes.
    const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

    function formatDateFields(value: DateInput, options: Intl.DateTimeFormatOptions): string {
        const cacheKey = JSON.stringify(options);
        const dateFormat =
            dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
        dateFormatCache.set(cacheKey, dateFormat);
        return dateFormat.format(dayjs(value).toDate());
    }

    function formatDate(value: DateInput, options?: Intl.DateTimeFormatOptions): string {
        const yearOptions = dayjs().isSame(value, "year") ? {} : ({ year: "numeric" } as const);
        return formatDateFields(value, {
            day: "numeric",
            month: "short",
            ...yearOptions,
            ...options,
        });
    }

    function formatTime(value: DateInput): string {
        return formatDateFields(value, { timeStyle: "short" });
    }

    return {
        formatDate: (value) => formatDate(value),
        formatDateFields,
        formatDateTime: (value) => `${formatDate(value)}, ${formatTime(value)}`,
        formatDay(value) {
            const key = ADJACENT_DAY_KEYS[getDayOffset(value) + 1];
            return key ? t(key) : formatDate(value, { month: "long", weekday: "long" });
        },
        formatDuration,
        formatFileSize(sizeBytes) {
            const exponent = SIZE_UNITS.findLastIndex(
                (_, index) => sizeBytes >= SIZE_UNIT_FACTOR ** index,
            );
            const size = sizeBytes / SIZE_UNIT_FACTOR ** exponent;
            return t(`size.${SIZE_UNITS[exponent] ?? "bytes"}`, {
                size: numberFormat.format(size < 10 ? size : Math.round(size)),
            });
        },
        formatNumber: (value) => numberFormat.format(value),
        formatRelativeTime(value) {
            const now = dayjs();
            const unit = RELATIVE_UNITS.find((candidate) => now.diff(value, candidate) !== 0);
            if (unit === undefined) {
                return t("justNow");
            }
            const direction = now.isAfter(value) ? "past" : "future";
            return t(`${direction}.${unit}`, { count: Math.abs(now.diff(value, unit)) });
        },
        formatTime,
        formatTimestamp(value) {
            const dayOffset = getDayOffset(value);
            if (dayOffset === 0) {
                return formatTime(value);
            }
            if (dayOffset === -1) {
                return t("yesterday");
            }
            const isInPastWeek = dayOffset < 0 && dayOffset > -7;
            return isInPastWeek ? formatDateFields(value, { weekday: "short" }) : formatDate(value);
        },
        formatWeekdayDate: (value) => formatDate(value, { weekday: "short" }),
    };
}

function formatDuration(seconds: number): string {
    const hours = Math.floor(seconds / 3600);
    const minutesAndSeconds = [(seconds / 60) % 60, seconds % 60]
        .map((part) => String(Math.floor(part)).padStart(2, "0"))
        .join(":");
    return hours > 0 ? `${String(hours)}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Calendar days from today to `value`; negative in the past. */
function getDayOffset(value: DateInput): number {
    return dayjs(value).startOf("day").diff(dayjs().startOf("day"), "day");
}
