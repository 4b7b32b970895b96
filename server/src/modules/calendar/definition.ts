import { z } from "zod";

export const repeatSchema = z
    .enum(["daily", "weekdays", "weekly", "biweekly", "monthly", "yearly"])
    .meta({ id: "EventRepeat" });

export const responseSchema = z
    .enum(["pending", "yes", "no", "maybe"])
    .meta({ id: "EventResponse" });

export const externalOrganizerSchema = z.object({ name: z.string(), email: z.string() });

export const externalAttendeeSchema = z.object({ email: z.string(), response: responseSchema });

/** An all-day event runs from UTC midnight of its first date to UTC midnight after its last. */
const contentSchema = z.object({
    title: z.string(),
    location: z.string(),
    notes: z.string(),
    start: z.string(),
    end: z.string(),
    isAllDay: z.boolean(),
});

/** The encrypted JSON document of an event. A field that is added later needs a default. */
export const definitionSchema = contentSchema.extend({
    timeZone: z.string(),
    /** A VTIMEZONE component that takes precedence over `timeZone`. */
    timeZoneDefinition: z.string().nullable(),
    /** An RRULE value. */
    recurrenceRule: z.string().nullable(),
    /** The form values from which `recurrenceRule` was built. */
    repeat: repeatSchema.nullable(),
    repeatUntil: z.string().nullable(),
    /** By recurrence id: the fields that differ, or null for a cancelled occurrence. */
    exceptions: z.record(z.string(), contentSchema.partial().nullable()),
    /** The iCalendar SEQUENCE. */
    sequence: z.int(),
    reminderMinutes: z.int().nullable(),
    hasCall: z.boolean(),
    externalOrganizer: externalOrganizerSchema.nullable(),
    /** An answer counts only if it refers to `invitedSequence` or a later revision. */
    externalAttendees: z
        .array(externalAttendeeSchema.extend({ invitedSequence: z.int() }))
        .default([]),
    /** The UID under which `externalOrganizer` expects a reply. */
    invitationUid: z.string().nullable().default(null),
    /** Set when the invitation covers one occurrence of the organiser's series. */
    invitationRecurrenceId: z.string().nullable().default(null),
});

export type EventContent = z.output<typeof contentSchema>;
export type EventDefinition = z.output<typeof definitionSchema>;
export type EventResponse = z.output<typeof responseSchema>;

export interface EventRecord {
    id: string;
    orgId: string;
    /** Null when the organiser is outside the org. */
    organizerId: string | null;
    callId: string | null;
    definition: EventDefinition;
    /** `definition` is a placeholder, which must not replace the stored occurrences. */
    isDamaged?: true;
    /** Includes the organiser. */
    attendees: { userId: string; response: EventResponse }[];
}

export function hasSameTimes(previous: EventContent, next: EventContent): boolean {
    return previous.start === next.start && previous.end === next.end;
}
