import { z } from "zod";

import { refuseWith } from "../../api/parse-input.ts";
import { idParamsSchema, idSchema, textSchema } from "../../api/schemas.ts";

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 255;
const MAX_MIME_TYPE_LENGTH = 255;

export const fileNameSchema = textSchema
    .min(1)
    .max(MAX_FILE_NAME_LENGTH, refuseWith("file_name_too_long"));

export const fileInfoSchema = z
    .strictObject({
        id: idSchema,
        name: fileNameSchema,
        mimeType: z
            .string()
            .max(MAX_MIME_TYPE_LENGTH)
            .regex(/^[\w.+-]+\/[\w.+-]+$/),
        sizeBytes: z.int().min(0).max(MAX_FILE_BYTES, refuseWith("file_too_large")),
    })
    .meta({ id: "FileInfo" });

export const uploadStateSchema = z
    .object({
        partSizeBytes: z.int().describe("The size of every part except the last"),
        missingPartIndexes: z.array(z.int()).describe("Empty when the upload is complete"),
    })
    .meta({ id: "UploadState" });

export const partParamsSchema = idParamsSchema.extend({
    partIndex: z.coerce.number().pipe(z.int32().min(0)),
});

export const partHeadersSchema = z.object({
    "content-sha256": z.hash("sha256").describe("The SHA-256 digest of the body, in hexadecimal"),
});

export type FileInfo = z.output<typeof fileInfoSchema>;
export type UploadState = z.output<typeof uploadStateSchema>;
