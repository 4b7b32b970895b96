import type { FileInfo, MessageAttachment } from "../../api";
import type { Database } from "../../database";
import type { FileService } from "../../files";

import { z } from "zod";

import { registerEncryptedCopy } from "../../files";
import { secretSchema } from "../../mls";
import { StartUploadBody } from "../../schemas";
import { MAX_ATTACHMENTS_PER_MESSAGE } from "../messages/attachments";

/** The server's limit, which only the receiver can enforce in an E2E channel. */
const MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024;

/** `id` and `key` are those of the encrypted copy. The other fields describe the plaintext. */
const encryptedFileSchema = StartUploadBody.extend({ key: secretSchema });

const thumbnailSchema = encryptedFileSchema.extend({
    sizeBytes: z.int().min(1).max(MAX_THUMBNAIL_BYTES),
    width: z.int32().min(1),
    height: z.int32().min(1),
});

export const encryptedAttachmentsSchema = z
    .array(encryptedFileSchema.extend({ thumbnail: thumbnailSchema.nullable() }))
    .max(MAX_ATTACHMENTS_PER_MESSAGE);

type EncryptedAttachments = z.infer<typeof encryptedAttachmentsSchema>;

/** Resolves `attachments` for the message's plaintext, and `encryptedFiles` for the server. */
export async function uploadAttachments(
    files: FileService,
    messageId: string,
    plainAttachments: MessageAttachment[],
    signal: AbortSignal,
): Promise<{
    attachments: EncryptedAttachments;
    encryptedFiles: Pick<FileInfo, "id" | "sizeBytes">[];
}> {
    const attachments: EncryptedAttachments = [];
    const encryptedFiles: Pick<FileInfo, "id" | "sizeBytes">[] = [];

    async function uploadCopy<File extends FileInfo>(file: File) {
        const { id, key, sizeBytes } = await files.uploadEncryptedCopy(messageId, file, signal);
        encryptedFiles.push({ id, sizeBytes });
        return { ...file, id, key };
    }

    for (const { thumbnail, ...file } of plainAttachments) {
        attachments.push({
            ...(await uploadCopy(file)),
            thumbnail: thumbnail && (await uploadCopy(thumbnail)),
        });
    }
    return { attachments, encryptedFiles };
}

/** Stores the keys, and resolves attachments that the file service downloads like any other. */
export async function registerAttachments(
    transaction: Database,
    messageId: string,
    encryptedAttachments: EncryptedAttachments,
): Promise<MessageAttachment[]> {
    async function registerCopy<File extends z.infer<typeof encryptedFileSchema>>({
        id,
        key,
        ...fields
    }: File) {
        return { ...fields, id: await registerEncryptedCopy(transaction, messageId, { id, key }) };
    }

    const attachments: MessageAttachment[] = [];
    for (const { thumbnail, ...file } of encryptedAttachments) {
        attachments.push({
            ...(await registerCopy(file)),
            thumbnail: thumbnail && (await registerCopy(thumbnail)),
        });
    }
    return attachments;
}
