import { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { refuseWith } from "../../api/parse-input.ts";
import { emailSchema, idSchema, textSchema, timestampSchema } from "../../api/schemas.ts";
import { DAY_MS } from "../../clock.ts";
import {
    externalAttendeeSchema,
    externalOrganizerSchema,
    repeatSchema,
    responseSchema,
} from "./definition.ts";
import {
    MAX_ATTENDEE_COUNT,
    MAX_EVENT_LOCATION_LENGTH,
    MAX_EVENT_NOTES_LENGTH,
    MAX_EVENT_TITLE_LENGTH,
    MAX_EVENT_YEAR,
    MAX_EXTERNAL_ATTENDEE_COUNT,
    MAX_RANGE_MS,
    MAX_REMINDER_MINUTES,
    MIN_EVENT_YEAR,
} from "./limits.ts";
import { isTimeZoneName } from "./time-zones.ts";

const yearCheck = z.refine<string>((value) => {
    const year = new Date(value).getUTCFullYear();
    return year >= MIN_EVENT_YEAR && year <= MAX_EVENT_YEAR;
}, `The year must be from ${MIN_EVENT_YEAR} to ${MAX_EVENT_YEAR}`);

/** Normalised to UTC, so that two values compare as strings. */
const instantSchema = timestampSchema
    .check(yearCheck)
    .overwrite((timestamp) => new Date(timestamp).toJSON());

const attendeeIdsSchema = z
    .array(idSchema)
    .max(MAX_ATTENDEE_COUNT, refuseWith("too_many_attendees"));

export const contentInputSchema = z
    .object({
        title: textSchema.min(1).max(MAX_EVENT_TITLE_LENGTH),
        location: textSchema.max(MAX_EVENT_LOCATION_LENGTH).default(""),
        notes: textSchema.max(MAX_EVENT_NOTES_LENGTH).default(""),
        start: instantSchema,
        end: instantSchema,
        isAllDay: z.boolean().default(false),
    })
    .refine(({ end, start }) => end > start, {
        ...refuseWith("end_not_after_start"),
        when: ({ issues }) => issues.length === 0,
    })
    .refine(
        ({ end, isAllDay, start }) =>
            !isAllDay || [start, end].every((timestamp) => Date.parse(timestamp) % DAY_MS === 0),
        "start and end must be UTC midnights when isAllDay is true",
    );

export const eventInputSchema = contentInputSchema.safeExtend({
    timeZone: z.string().refine(isTimeZoneName, "Expected an IANA time zone").default("UTC"),
    repeat: repeatSchema.nullable().default(null),
    repeatUntil: z.iso.date().check(yearCheck).nullable().default(null),
    reminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable().default(null),
    attendeeIds: attendeeIdsSchema.default([]),
    externalEmails: z
        .array(emailSchema)
        .max(MAX_EXTERNAL_ATTENDEE_COUNT, refuseWith("too_many_recipients"))
        .default([])
        .describe("Addresses outside the org, which are invited by mail"),
    hasCall: z.boolean().default(false),
});

export const newEventSchema = eventInputSchema.safeExtend({
    id: idSchema.optional().describe("Makes a repeated request update the same event"),
});

export const occurrenceParamsSchema = z.object({ id: idSchema, recurrenceId: instantSchema });

export const eventQuerySchema = z.object({ recurrenceId: instantSchema.optional() });

const rangeSchema = z
    .object({ from: timestampSchema, to: timestampSchema })
    .refine(
        ({ from, to }) => Date.parse(to) - Date.parse(from) <= MAX_RANGE_MS,
        `from and to must be at most ${MAX_RANGE_MS / DAY_MS} days apart`,
    );

export const occurrenceQuerySchema = rangeSchema.safeExtend({
    cursor: pageQuerySchema.shape.cursor,
});

export const availabilityQuerySchema = rangeSchema.safeExtend({
    userIds: attendeeIdsSchema,
    ignoredEventId: idSchema.optional().describe("An event of the caller that is being edited"),
});

export const eventSchema = z
    .object({
        id: idSchema,
        organizerId: idSchema.nullable(),
        externalOrganizer: externalOrganizerSchema.nullable(),
        title: z.string(),
        location: z.string(),
        notes: z.string(),
        start: timestampSchema,
        end: timestampSchema,
        isAllDay: z.boolean().describe("start and end are UTC midnights, and end is exclusive"),
        timeZone: z.string(),
        isRecurring: z.boolean(),
        repeat: repeatSchema.nullable(),
        repeatUntil: z.iso.date().nullable(),
        reminderMinutes: z.int32().nullable(),
        attendees: z.array(z.object({ userId: idSchema, response: responseSchema })),
        externalAttendees: z.array(externalAttendeeSchema),
        callId: idSchema.nullable(),
    })
    .meta({ id: "CalendarEvent" });

/** `title`, `location` and `notes` are present only where they differ from the event's. */
const occurrenceSchema = eventSchema
    .pick({ title: true, location: true, notes: true })
    .partial()
    .extend({
        eventId: idSchema,
        recurrenceId: timestampSchema,
        start: timestampSchema,
        end: timestampSchema,
        isAllDay: z.boolean(),
    })
    .meta({ id: "EventOccurrence" });

export const eventDetailsSchema = z
    .object({ event: eventSchema, occurrence: occurrenceSchema })
    .meta({ id: "EventDetails" });

export const occurrencePageSchema = z
    .object({
        items: z.array(occurrenceSchema),
        events: z.array(eventSchema).describe("The events of items"),
        nextCursor: z.string().nullable(),
    })
    .meta({ id: "OccurrencePage" });

export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;
export type CalendarEvent = z.output<typeof eventSchema>;
export type EventDetails = z.output<typeof eventDetailsSchema>;
export type EventInput = z.output<typeof eventInputSchema>;
export type EventOccurrence = z.output<typeof occurrenceSchema>;
export type NewEvent = z.output<typeof newEventSchema>;
export type OccurrencePage = z.output<typeof occurrencePageSchema>;
export type OccurrenceParams = z.output<typeof occurrenceParamsSchema>;
export type OccurrenceQuery = z.output<typeof occurrenceQuerySchema>;
