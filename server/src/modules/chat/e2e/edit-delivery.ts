import type { Database } from "../../../database/database.ts";
import type { EventRow } from "../events/repository.ts";
import type { ChannelEvent } from "../events/schemas.ts";

/**
 * Adds the ciphertext to the edits of messages that were sent after the device joined. A later
 * joiner could decrypt an edit too, so the socket's broadcast never carries one.
 */
export async function addEditCiphertexts(
    database: Database,
    leafKey: { channelId: string; deviceId: string },
    rows: EventRow[],
    events: ChannelEvent[],
): Promise<ChannelEvent[]> {
    const leaf = await database
        .selectFrom("mlsLeaves")
        .select("joinedSequenceNumber")
        .where((where) => where.and(leafKey))
        .executeTakeFirst();
    const joinedSequenceNumber = leaf?.joinedSequenceNumber ?? Infinity;
    return events.map((event, index) =>
        event.type === "message.edited" && event.message.sequenceNumber > joinedSequenceNumber
            ? { ...event, editCiphertext: rows[index]?.mlsMessage?.toString("base64") }
            : event,
    );
}
