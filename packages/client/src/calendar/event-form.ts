import type { CalendarEvent, UpdateEventBody, UpdateOccurrenceBody } from "../api";
import type { RecipientInput } from "../mail";
import type { DeviceEventDetails } from "../platform";
import type { Day } from "./days";

import dayjs from "dayjs";
import { z } from "zod";

import { EventRepeat } from "../api";
import { listRecipients } from "../mail";
import { CreateEventBody } from "../schemas";
import { addDays, getDeviceTimeZone, toDay } from "./days";
import { getLastDay, parseEventTime } from "./occurrences";

const DEFAULT_START_HOUR = 9;
const DEFAULT_REMINDER_MINUTES = 10;

const rules = CreateEventBody.shape;

const fieldsSchema = z.object({
    title: z.string().normalize("NFC").trim().pipe(rules.title),
    location: z.string().trim().pipe(rules.location.unwrap()),
    notes: z.string().trim().pipe(rules.notes.unwrap()),
    isAllDay: z.boolean(),
    start: z.date(),
    /** For an all-day event, a time on its last day. */
    end: z.date(),
    timeZone: z.string(),
    repeat: z.enum(EventRepeat).nullable(),
    repeatUntil: z.string().nullable(),
    reminderMinutes: z.number().nullable(),
    attendeeIds: z.array(z.string()),
    guests: z
        .custom<RecipientInput>()
        .refine((guests) => rules.externalEmails.safeParse(listGuestEmails(guests)).success),
    hasCall: z.boolean(),
    /** Null until the member sets the switch. */
    syncToDevice: z.boolean().nullable(),
});

export type EventFormValues = z.output<typeof fieldsSchema>;

export const eventFormSchema = fieldsSchema
    .refine(isEndValid, { path: ["end"] })
    .refine(isRepeatEndValid, { path: ["repeatUntil"] });

export function isEndValid(values: Pick<EventFormValues, "end" | "isAllDay" | "start">): boolean {
    return values.isAllDay ? toDay(values.end) >= toDay(values.start) : values.end > values.start;
}

export function isRepeatEndValid({
    repeat,
    repeatUntil,
    start,
}: Pick<EventFormValues, "repeat" | "repeatUntil" | "start">): boolean {
    return repeat === null || repeatUntil === null || repeatUntil >= toDay(start);
}

/** The next full hour if `day` is today, and otherwise the morning. */
export function getDefaultStart(day: Day): Date {
    const now = dayjs();
    const start =
        day === toDay(now)
            ? now.add(1, "hour").startOf("hour")
            : dayjs(day).hour(DEFAULT_START_HOUR);
    return start.toDate();
}

export function getNewEventValues(start: Date): EventFormValues {
    return {
        title: "",
        location: "",
        notes: "",
        isAllDay: false,
        start,
        end: dayjs(start).add(1, "hour").toDate(),
        timeZone: getDeviceTimeZone(),
        repeat: null,
        repeatUntil: null,
        reminderMinutes: DEFAULT_REMINDER_MINUTES,
        attendeeIds: [],
        guests: { addresses: [], text: "" },
        hasCall: false,
        syncToDevice: null,
    };
}

/** The values of `event`, or of its one `occurrence`. */
export function getEventValues(
    event: CalendarEvent,
    occurrence?: DeviceEventDetails,
): EventFormValues {
    const { end, isAllDay, location, notes, start, title } = occurrence ?? {
        ...event,
        start: parseEventTime(event.start, event.isAllDay),
        end: parseEventTime(event.end, event.isAllDay),
    };
    const lastDay = dayjs(getLastDay({ end, start }));
    return {
        title,
        location,
        notes,
        isAllDay,
        start: isAllDay ? dayjs(start).hour(DEFAULT_START_HOUR).toDate() : start,
        end: isAllDay ? lastDay.hour(DEFAULT_START_HOUR + 1).toDate() : end,
        timeZone: event.timeZone,
        repeat: event.repeat,
        repeatUntil: event.repeatUntil,
        reminderMinutes: event.reminderMinutes,
        attendeeIds: event.attendees
            .map(({ userId }) => userId)
            .filter((userId) => userId !== event.organizerId),
        guests: {
            addresses: event.externalAttendees.map(({ email }) => ({ email, name: "" })),
            text: "",
        },
        hasCall: event.callId !== null,
        syncToDevice: null,
    };
}

export function toOccurrenceBody(values: EventFormValues): UpdateOccurrenceBody {
    const { end, isAllDay, location, notes, start, title } = values;
    return {
        title,
        location,
        notes,
        isAllDay,
        start: isAllDay ? `${toDay(start)}T00:00:00Z` : start.toISOString(),
        end: isAllDay ? `${addDays(toDay(end), 1)}T00:00:00Z` : end.toISOString(),
    };
}

export function toEventBody(values: EventFormValues): UpdateEventBody {
    return {
        ...toOccurrenceBody(values),
        timeZone: values.timeZone,
        repeat: values.repeat,
        repeatUntil: values.repeat && values.repeatUntil,
        reminderMinutes: values.reminderMinutes,
        attendeeIds: values.attendeeIds,
        externalEmails: listGuestEmails(values.guests),
        hasCall: values.hasCall,
    };
}

function listGuestEmails(guests: RecipientInput): string[] {
    return listRecipients(guests).map(({ email }) => email);
}

/** The server drops the exceptions on dates that a changed series no longer has. */
export function changesSeriesDates(previous: EventFormValues, next: EventFormValues): boolean {
    const isMoved = toDay(next.start) !== toDay(previous.start);
    return previous.repeat !== null && (isMoved || next.repeat !== previous.repeat);
}
