import type { ChannelEvent } from "../../api";
import type { Database } from "../../database";
import type { NoticeKind } from "./tables";

/** A line between messages, which this device derived from a commit. */
export interface EncryptionNotice {
    sequenceNumber: number;
    kind: NoticeKind;
    userIds: string[];
}

/** Extends an existing notice, which `rewindNotices` can have put at the same position. */
export async function insertNotice(
    database: Database,
    { channelId, sequenceNumber }: Pick<ChannelEvent, "channelId" | "sequenceNumber">,
    kind: NoticeKind,
    userIds: string[],
): Promise<void> {
    if (userIds.length === 0) return;
    const range = { after: sequenceNumber - 1, before: sequenceNumber + 1 };
    const notices = await listNotices(database, channelId, range);
    const storedIds = notices.find((notice) => notice.kind === kind)?.userIds ?? [];
    const json = JSON.stringify([...new Set([...storedIds, ...userIds])]);
    await database
        .replaceInto("mlsNotices")
        .values({ channelId, sequenceNumber, kind, userIds: json })
        .execute();
}

/**
 * Prepares the replay of the events after `sequenceNumber`. The group keeps its leaves, so a replay
 * would not announce them again: their notices stay, or the server could hide a device by a rewind.
 */
export async function rewindNotices(
    database: Database,
    channelId: string,
    sequenceNumber: number,
): Promise<void> {
    const range = { after: sequenceNumber, before: Number.MAX_SAFE_INTEGER };
    const notices = await listNotices(database, channelId, range);
    await database
        .deleteFrom("mlsNotices")
        .where("channelId", "=", channelId)
        .where("sequenceNumber", ">", sequenceNumber)
        .execute();
    const position = { channelId, sequenceNumber: sequenceNumber + 1 };
    for (const { kind, userIds } of notices) {
        if (kind === "devices_added" || kind === "members_joined") {
            await insertNotice(database, position, kind, userIds);
        }
    }
}

/** Lists the notices between two events, oldest first. */
export async function listNotices(
    database: Database,
    channelId: string,
    { after, before }: { after: number; before: number },
): Promise<EncryptionNotice[]> {
    const rows = await database
        .selectFrom("mlsNotices")
        .select(["sequenceNumber", "kind", "userIds"])
        .where("channelId", "=", channelId)
        .where("sequenceNumber", ">", after)
        .where("sequenceNumber", "<", before)
        .orderBy("sequenceNumber")
        .execute();
    return rows.map((row) => ({ ...row, userIds: JSON.parse(row.userIds) as string[] }));
}
