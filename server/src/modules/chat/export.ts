import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { ArchiveEntry, DataSubject } from "../../hooks/personal-data.ts";

import { sql } from "kysely";

import { createJsonEntry } from "../../hooks/personal-data.ts";
import { openFile } from "../files/index.ts";
import { decryptAttachments } from "./attachments/service.ts";
import { decryptChannelName } from "./channels/presenter.ts";
import { selectMemberChannels } from "./channels/repository.ts";
import { decryptBody } from "./messages/presenter.ts";
import { listMessageRows } from "./messages/repository.ts";
import { decryptEmoji } from "./reactions/emoji-cipher.ts";

export const CHANNELS_PATH = "chat/channels.json";
export const MESSAGES_PATH = "chat/messages";
export const REACTIONS_PATH = "chat/reactions.json";

/** Covers what the member wrote. The server cannot read the content of E2E messages. */
export async function listChatEntries(
    context: ServerContext,
    subject: DataSubject,
): Promise<ArchiveEntry[]> {
    // One file per month bounds the number of messages in memory.
    const months = await selectSentMessages(context.database, subject)
        .select([
            sql<string>`to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM')`.as("month"),
            sql<string[]>`json_agg(id)`.as("messageIds"),
        ])
        .groupBy("month")
        .execute();
    return [
        createJsonEntry(CHANNELS_PATH, () => loadChannels(context, subject)),
        createJsonEntry(REACTIONS_PATH, () => loadReactions(context, subject)),
        ...months.map(({ messageIds, month }) =>
            createJsonEntry(`${MESSAGES_PATH}/${month}.json`, () =>
                loadMessages(context, subject, messageIds),
            ),
        ),
        ...(await listAttachmentEntries(context, subject)),
    ];
}

async function loadChannels(
    { database, keyRing }: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<object[]> {
    const cipher = await keyRing.getRecordCipher(orgId);
    const rows = await selectMemberChannels(database, userId).select("isMuted").execute();
    return rows.map((row) => ({
        id: row.id,
        kind: row.kind,
        name: decryptChannelName(cipher, row),
        e2e: row.e2e,
        creatorId: row.creatorId,
        isMuted: row.isMuted,
    }));
}

async function loadMessages(
    { database, keyRing }: ServerContext,
    { orgId }: DataSubject,
    messageIds: string[],
): Promise<object[]> {
    const cipher = await keyRing.getRecordCipher(orgId);
    const rows = await listMessageRows(database, messageIds);
    rows.sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime());
    return rows.map((row) => ({
        id: row.id,
        channelId: row.channelId,
        parentId: row.parentId,
        createdAt: row.createdAt,
        editedAt: row.editedAt,
        e2e: row.ciphertext !== null,
        body: decryptBody(cipher, row),
        attachments: decryptAttachments(cipher, row),
    }));
}

async function loadReactions(
    { database, keyRing }: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<object[]> {
    const cipher = await keyRing.getRecordCipher(orgId);
    const rows = await database
        .selectFrom("reactions")
        .innerJoin("messages", "messages.id", "messageId")
        .innerJoin("channels", "channels.id", "channelId")
        .select(["channelId", "e2e", "encryptedEmoji", "messageId", "userId"])
        .where("userId", "=", userId)
        .execute();
    return rows.map((row) => ({
        channelId: row.channelId,
        messageId: row.messageId,
        emoji: row.e2e ? null : decryptEmoji(cipher, row),
    }));
}

async function listAttachmentEntries(
    context: ServerContext,
    subject: DataSubject,
): Promise<ArchiveEntry[]> {
    const cipher = await context.keyRing.getRecordCipher(subject.orgId);
    const rows = await selectSentMessages(context.database, subject)
        .selectAll()
        .where("encryptedAttachments", "is not", null)
        .execute();
    return rows
        .flatMap((row) => decryptAttachments(cipher, row))
        .map(({ id, name }) => ({
            pathSegments: ["chat", "attachments", id, name],
            openContent: () => openFile(context, subject.orgId, id),
        }));
}

function selectSentMessages(database: Database, { userId }: DataSubject) {
    return database
        .selectFrom("messages")
        .where("senderId", "=", userId)
        .where("deleted", "=", false);
}
