import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";

import { randomUUID } from "node:crypto";

import { getUserRoom } from "../../realtime/rooms.ts";
import { MEETING_LINK_MARGIN_MS } from "./limits.ts";
import { issueCallLink } from "./links.ts";
import { replaceInvitees } from "./repository.ts";

export interface Meeting {
    attendeeIds: string[];
    eventId: string;
    hostId: string;
    /** The link of a series is valid only around its occurrences. */
    isSeries: boolean;
    /** At most `MAX_MEETING_OCCURRENCE_COUNT`. Save a longer series again before they run out. */
    occurrences: { end: Date; start: Date }[];
    orgId: string;
    title: string;
}

/** Schedules the call of `meeting.eventId`, or updates it and keeps its link. Returns its id. */
export async function saveMeetingCall(
    context: ServerContext,
    transaction: Transaction,
    cipher: RecordCipher,
    { attendeeIds, eventId, hostId, isSeries, occurrences, orgId, title }: Meeting,
): Promise<string> {
    const existingCall = await transaction
        .selectFrom("calls")
        .select("id")
        .where("eventId", "=", eventId)
        .executeTakeFirst();
    const callId = existingCall?.id ?? randomUUID();
    const lastEndTime = Math.max(0, ...occurrences.map(({ end }) => end.getTime()));
    const values = {
        encryptedTitle: cipher.encryptText(callId, title),
        expiresAt: new Date(lastEndTime + MEETING_LINK_MARGIN_MS),
        hostId,
        isSeries,
    };
    const call = await transaction
        .insertInto("calls")
        .values({ ...values, createdAt: context.clock.now(), eventId, id: callId, orgId })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(values))
        .returningAll()
        .executeTakeFirstOrThrow();
    if (existingCall === undefined) {
        await issueCallLink(context, transaction, call);
    }
    await replaceInvitees(transaction, call, [hostId, ...attendeeIds]);
    await replaceOccurrences(transaction, call, occurrences);
    return callId;
}

/** Ends the link of the event's call, if it has one. Members who are in the call can finish it. */
export async function cancelMeetingCall(
    { clock }: ServerContext,
    transaction: Transaction,
    eventId: string,
): Promise<void> {
    const call = await transaction
        .updateTable("calls")
        .set({ encryptedTitle: null, eventId: null, expiresAt: clock.now() })
        .where("eventId", "=", eventId)
        .returning(["id", "orgId"])
        .executeTakeFirst();
    if (call !== undefined) {
        await replaceOccurrences(transaction, call, []);
    }
}

/** Refreshes the call lists of `userIds`. Call it after the event's transaction commits. */
export function announceMeetingChange({ realtime }: ServerContext, userIds: string[]): void {
    realtime.invalidateResource(userIds.map(getUserRoom), "calls");
}

async function replaceOccurrences(
    transaction: Transaction,
    { id: callId, orgId }: { id: string; orgId: string },
    occurrences: Meeting["occurrences"],
): Promise<void> {
    await transaction.deleteFrom("callOccurrences").where("callId", "=", callId).execute();
    if (occurrences.length > 0) {
        await transaction
            .insertInto("callOccurrences")
            .values(
                occurrences.map(({ end, start }) => ({
                    callId,
                    endsAt: end,
                    orgId,
                    startsAt: start,
                })),
            )
            // An occurrence can be moved to the start time of another one.
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}
