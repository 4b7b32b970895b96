import { z } from "zod";

import { fileInfoSchema } from "../../files/index.ts";
import { MAX_ATTACHMENTS_PER_MESSAGE, MAX_THUMBNAIL_BYTES } from "../limits.ts";

const thumbnailSchema = fileInfoSchema
    .extend({
        sizeBytes: z.int().min(1).max(MAX_THUMBNAIL_BYTES),
        width: z.int32().min(1),
        height: z.int32().min(1),
    })
    .meta({ id: "Thumbnail" });

const attachmentSchema = fileInfoSchema
    .extend({ thumbnail: thumbnailSchema.nullable() })
    .meta({ id: "MessageAttachment" });

export const attachmentListSchema = z.array(attachmentSchema).max(MAX_ATTACHMENTS_PER_MESSAGE);

/** The files and thumbnails of an E2E message. Their names, types and keys are in its ciphertext. */
export const encryptedFileListSchema = z
    .array(fileInfoSchema.pick({ id: true, sizeBytes: true }))
    .max(2 * MAX_ATTACHMENTS_PER_MESSAGE);

export type EncryptedFiles = z.output<typeof encryptedFileListSchema>;
export type Attachment = z.output<typeof attachmentSchema>;
