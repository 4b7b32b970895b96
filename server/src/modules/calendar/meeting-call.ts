import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { EventRecord } from "./definition.ts";
import type { OccurrenceTimes } from "./recurrence.ts";

import { addMilliseconds, HOUR_MS } from "../../clock.ts";
import { MAX_MEETING_OCCURRENCE_COUNT, saveMeetingCall } from "../calls/index.ts";

/** Schedules or moves the call of `event`, and returns its id. Returns null if it has no call. */
export async function scheduleCall(
    context: ServerContext,
    transaction: Transaction,
    cipher: RecordCipher,
    { event, occurrences }: { event: EventRecord; occurrences: OccurrenceTimes[] },
): Promise<string | null> {
    if (!event.definition.hasCall || event.organizerId === null) {
        return null;
    }
    // A guest link stays valid for an hour after an occurrence.
    const earliestEnd = addMilliseconds(context.clock.now(), -HOUR_MS);
    // For a past event the index is -1, which selects its last occurrence.
    const firstIndex = occurrences.findIndex(({ endsAt }) => endsAt > earliestEnd);
    return saveMeetingCall(context, transaction, cipher, {
        orgId: event.orgId,
        eventId: event.id,
        hostId: event.organizerId,
        title: event.definition.title,
        attendeeIds: event.attendees.map(({ userId }) => userId),
        isSeries: event.definition.recurrenceRule !== null,
        occurrences: occurrences
            .slice(firstIndex)
            .slice(0, MAX_MEETING_OCCURRENCE_COUNT)
            .map(({ endsAt, startsAt }) => ({ end: endsAt, start: startsAt })),
    });
}
