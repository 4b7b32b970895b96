import type { DeviceFile, FilePath, FileSystem } from "../../platform";
import type { Session } from "../../session";

import { sql } from "kysely";

import { parseMessage } from "../storage/messages";

const EXPORT_PATH: FilePath = {
    area: "cache",
    id: "message-export",
    name: "kontor-encrypted-messages.json",
};

/** Writes the member's own E2E messages on this device to a file. The server cannot export them. */
export async function exportEncryptedMessages({
    database,
    platform,
    services,
    userId,
}: Session): Promise<DeviceFile> {
    const rows = await database
        .selectFrom("mlsMessages")
        .innerJoin("messages", "messages.id", "mlsMessages.id")
        .select("json")
        .where(sql<boolean>`json_extract(json, '$.senderId') = ${userId}`)
        .orderBy("sortKey")
        .execute();
    const messages = rows.map(parseMessage).map((message) => ({
        id: message.id,
        channelId: message.channelId,
        parentId: message.parentId,
        createdAt: message.createdAt,
        editedAt: message.editedAt,
        body: message.body,
        attachmentNames: message.attachments.map(({ name }) => name),
    }));
    const bytes = new TextEncoder().encode(JSON.stringify(messages, null, 2));
    await deleteMessageExport(platform.fileSystem);
    await platform.fileSystem.appendBytes(EXPORT_PATH, bytes);
    const file = { ...EXPORT_PATH, mimeType: "application/json", sizeBytes: bytes.length };
    return { ...file, uri: await services.files.downloadFile(file) };
}

/** Runs at the next start, because another app can still be reading after the chooser closes. */
export async function deleteMessageExport(fileSystem: FileSystem): Promise<void> {
    if (await fileSystem.findFile(EXPORT_PATH)) await fileSystem.deleteFile(EXPORT_PATH);
}
