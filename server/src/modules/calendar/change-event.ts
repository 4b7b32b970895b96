import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { EventRecord } from "./definition.ts";

import { isDeepStrictEqual } from "node:util";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds } from "../../clock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { announceMeetingChange, cancelMeetingCall } from "../calls/index.ts";
import { notifyMember } from "../notifications/index.ts";
import { loadEvents, lockEvent, saveAttendees, saveEventRow } from "./event-repository.ts";
import { EXPANSION_INTERVAL_MS, MAX_EXCEPTION_COUNT } from "./limits.ts";
import { scheduleCall } from "./meeting-call.ts";
import { replaceOccurrences } from "./occurrence-repository.ts";
import { expandOccurrences } from "./recurrence.ts";

interface ChangeTarget {
    /** The member who makes the change, who is not notified of it. */
    actorId: string | null;
    eventId: string;
    orgId: string;
}

/** Returns the next state of the event. Null stands for an event that does not exist. */
type ComputeChange = (
    current: EventRecord | null,
    transaction: Transaction,
) => EventRecord | Promise<EventRecord | null> | null;

export interface EventChange {
    next: EventRecord | null;
    previous: EventRecord | null;
}

export type EventChangeListener = (
    transaction: Transaction,
    cipher: RecordCipher,
    change: EventChange,
) => Promise<void>;

/** The only write path. It keeps an event's occurrences, call and attendees' devices current. */
export async function changeEvent(
    context: ServerContext,
    target: ChangeTarget,
    computeChange: ComputeChange,
): Promise<void> {
    const { eventId, orgId } = target;
    const cipher = await context.keyRing.getRecordCipher(orgId);
    const change = await context.database.transaction().execute(async (transaction) => {
        await lockEvent(transaction, eventId);
        const [previous = null] = await loadEvents(transaction, { cipher, orgId }, [eventId]);
        let next = await computeChange(previous, transaction);
        if (previous && next && isAnswerOnly(previous, next)) {
            await saveAttendees(transaction, next);
        } else if (next) {
            next = await writeEvent(context, transaction, cipher, next);
        }
        if (previous && !next) {
            await transaction.deleteFrom("events").where("id", "=", eventId).execute();
        }
        if (previous?.callId && !next?.callId) {
            await cancelMeetingCall(context, transaction, eventId);
        }
        for (const listener of context.eventChangeListeners) {
            await listener(transaction, cipher, { next, previous });
        }
        return { next, previous };
    });
    announceChange(context, target, change);
}

/** Ignores the attendees and their responses. */
export function hasContentChanged({ next, previous }: EventChange): boolean {
    return !isDeepStrictEqual(
        { ...previous?.definition, externalAttendees: [], sequence: 0 },
        { ...next?.definition, externalAttendees: [], sequence: 0 },
    );
}

/** A change of responses alone needs no expansion, which is most of the cost of writing a long series. */
function isAnswerOnly(previous: EventRecord, next: EventRecord): boolean {
    const omitAnswers = (event: EventRecord) => ({
        ...event,
        attendees: event.attendees.map(({ userId }) => userId),
    });
    return (
        !isDeepStrictEqual(previous.attendees, next.attendees) &&
        isDeepStrictEqual(omitAnswers(previous), omitAnswers(next))
    );
}

/** Returns the stored event, or null without writing if every occurrence is cancelled. */
async function writeEvent(
    context: ServerContext,
    transaction: Transaction,
    cipher: RecordCipher,
    event: EventRecord,
): Promise<EventRecord | null> {
    const { definition, id, organizerId } = event;
    if (event.isDamaged) {
        await transaction.updateTable("events").set({ organizerId }).where("id", "=", id).execute();
        await saveAttendees(transaction, event);
        return event;
    }
    if (Object.keys(definition.exceptions).length > MAX_EXCEPTION_COUNT) {
        throw new ApiError("too_many_exceptions", `exceptions exceeds ${MAX_EXCEPTION_COUNT}`);
    }
    const now = context.clock.now();
    const occurrences = await expandOccurrences(definition, now);
    if (occurrences.length === 0) {
        return null;
    }
    await saveEventRow(transaction, cipher, event);
    await replaceOccurrences(transaction, event, occurrences);
    await saveAttendees(transaction, event);

    const callId = await scheduleCall(context, transaction, cipher, { event, occurrences });
    const isRunningSeries =
        definition.recurrenceRule !== null && occurrences.some(({ startsAt }) => startsAt > now);
    const nextExpansionAt = isRunningSeries ? addMilliseconds(now, EXPANSION_INTERVAL_MS) : null;
    await transaction
        .updateTable("events")
        .set({ callId, nextExpansionAt })
        .where("id", "=", id)
        .execute();
    return { ...event, callId };
}

function announceChange(
    context: ServerContext,
    { actorId, eventId }: ChangeTarget,
    { next, previous }: EventChange,
): void {
    const previousIds = new Set(previous?.attendees.map(({ userId }) => userId));
    const nextIds = new Set(next?.attendees.map(({ userId }) => userId));
    const isRevised = hasContentChanged({ next, previous });
    const affectedIds = [...new Set([...previousIds, ...nextIds])].filter(
        (userId) => isRevised || previousIds.has(userId) !== nextIds.has(userId),
    );
    notifyMember(context, affectedIds, { actorId, kind: "invitation", targetId: eventId });

    // An answer refreshes only its sender and the organiser, not every attendee.
    const staleIds = [...affectedIds, actorId, next?.organizerId ?? null].filter(
        (userId) => userId !== null,
    );
    context.realtime.invalidateResource(staleIds.map(getUserRoom), "events");
    if (previous?.callId ?? next?.callId) {
        announceMeetingChange(context, staleIds);
    }
}
