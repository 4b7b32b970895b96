import type { Database } from "../../database/database.ts";
import type { EventRecord } from "./definition.ts";

import { PLACEHOLDER_TEXT } from "../keys/index.ts";
import { definitionSchema } from "./definition.ts";

/** Stands for an event whose definition is damaged. The times are its first stored occurrence's. */
export async function createPlaceholderEvent(
    database: Database,
    event: Omit<EventRecord, "definition">,
): Promise<EventRecord> {
    const occurrence = await database
        .selectFrom("eventOccurrences")
        .select(["startsAt", "endsAt", "isAllDay"])
        .where("eventId", "=", event.id)
        .orderBy("startsAt")
        .limit(1)
        .executeTakeFirstOrThrow();
    const definition = definitionSchema.parse({
        title: PLACEHOLDER_TEXT,
        location: "",
        notes: "",
        start: occurrence.startsAt.toISOString(),
        end: occurrence.endsAt.toISOString(),
        isAllDay: occurrence.isAllDay,
        timeZone: "UTC",
        timeZoneDefinition: null,
        recurrenceRule: null,
        repeat: null,
        repeatUntil: null,
        exceptions: {},
        sequence: 0,
        reminderMinutes: null,
        hasCall: event.callId !== null,
        externalOrganizer: null,
    });
    return { ...event, definition, isDamaged: true };
}
