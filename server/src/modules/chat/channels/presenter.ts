import type { Database } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { ChannelRow, ChannelSnapshotRow } from "./repository.ts";
import type { Channel } from "./schemas.ts";

import { loadMessagesById } from "../messages/presenter.ts";

export async function presentChannels(
    database: Database,
    cipher: RecordCipher,
    rows: ChannelSnapshotRow[],
): Promise<Channel[]> {
    const lastMessageIds = rows.flatMap((row) => row.lastMessageId ?? []);
    const messagesById = await loadMessagesById(database, cipher, lastMessageIds);
    return rows.map((row) => ({
        id: row.id,
        kind: row.kind,
        name: decryptChannelName(cipher, row),
        e2e: row.e2e,
        mlsGroupId: row.mlsGroupId,
        joinedSequenceNumber: row.joinedSequenceNumber,
        creatorId: row.creatorId,
        memberIds: row.memberIds,
        lastSequenceNumber: row.lastSequenceNumber,
        lastReadSequenceNumber: row.lastReadSequenceNumber,
        isMuted: row.isMuted,
        lastMessage: messagesById.get(row.lastMessageId) ?? null,
        unreadMessages: row.unreadMessages,
        createdAt: row.createdAt.toISOString(),
    }));
}

export function encryptChannelName(cipher: RecordCipher, channelId: string, name: string): Buffer {
    return cipher.encryptText(`${channelId}:name`, name);
}

export function decryptChannelName(
    cipher: RecordCipher,
    { encryptedName, id }: Pick<ChannelRow, "encryptedName" | "id">,
): string | null {
    return encryptedName && cipher.decryptDisplayText(`${id}:name`, encryptedName);
}
