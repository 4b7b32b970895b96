import type { ChannelEvent } from "../../api";
import type { Database } from "../../database";
import type { NoticeKind } from "./tables";

/** A line between messages, which this device derived from a commit. */
export interface EncryptionNotice {
    sequenceNumber: number;
    kind: NoticeKind;
    userIds: string[];
}

export async function insertNotice(
    database: Database,
    { channelId, sequenceNumber }: ChannelEvent,
    kind: NoticeKind,
    userIds: string[],
): Promise<void> {
    if (userIds.length === 0) return;
    await database
        .insertInto("mlsNotices")
        .values({ channelId, sequenceNumber, kind, userIds: JSON.stringify([...new Set(userIds)]) })
        .execute();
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
