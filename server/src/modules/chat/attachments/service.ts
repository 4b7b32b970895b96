import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { FileAccessPolicy } from "../../../hooks/file-access.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { MessageText } from "../messages/repository.ts";
import type { MessageInsert } from "../sending/repository.ts";
import type { Attachment, EncryptedFiles } from "./schemas.ts";

import { sql } from "kysely";

import { createDownloadRecorder } from "../../audit/index.ts";
import { authorizeFiles } from "../../files/index.ts";
import { attachmentListSchema } from "./schemas.ts";

/** Authorizes the files of a new message, and returns the fields that store its attachments. */
export async function prepareAttachments(
    context: ServerContext,
    caller: Caller,
    cipher: RecordCipher,
    {
        attachments,
        encryptedFiles,
        id,
    }: { attachments: Attachment[]; encryptedFiles: EncryptedFiles; id: string },
): Promise<Pick<MessageInsert, "encryptedAttachments" | "fileIds">> {
    if (attachments.length + encryptedFiles.length === 0) {
        return {};
    }
    const plainFiles = attachments.flatMap(({ thumbnail, ...file }) =>
        thumbnail ? [file, thumbnail] : [file],
    );
    const files = [...plainFiles, ...encryptedFiles];
    await authorizeFiles(context, caller, files);
    const ciphertext = cipher.encryptText(getRecordId(id), JSON.stringify(attachments));
    return {
        encryptedAttachments: ciphertext.toString("base64"),
        fileIds: [...new Set(files.map((file) => file.id))],
    };
}

export function decryptAttachments(
    cipher: RecordCipher,
    { encryptedAttachments, id }: MessageText,
): Attachment[] {
    const json =
        encryptedAttachments && cipher.tryDecryptText(getRecordId(id), encryptedAttachments);
    return json === null ? [] : attachmentListSchema.parse(JSON.parse(json));
}

/** The current members of a message's channel may read its files. */
export function createAttachmentPolicy(context: ServerContext): FileAccessPolicy {
    return {
        referrerType: "message",
        async findReadableReferrer({ userId }, messageIds) {
            const message = await context.database
                .selectFrom("messages")
                .innerJoin("channelMembers", "channelMembers.channelId", "messages.channelId")
                .select("id")
                .where("id", "=", sql<string>`any(${messageIds})`)
                .where("userId", "=", userId)
                .limit(1)
                .executeTakeFirst();
            return message?.id;
        },
        recordRead: createDownloadRecorder(context, "file.download_attachment"),
    };
}

function getRecordId(messageId: string): string {
    return `${messageId}:attachments`;
}
