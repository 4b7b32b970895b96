import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { idParamsSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { defineJob, defineJobHandler } from "../../jobs/job.ts";
import { releaseAfterUse } from "../../storage/release-buffers.ts";
import { cleanUpFiles } from "./clean-up.ts";
import { sendFile } from "./download.ts";
import { createFileDataHandler } from "./personal-data.ts";
import {
    fileInfoSchema,
    partHeadersSchema,
    partParamsSchema,
    uploadStateSchema,
} from "./schemas.ts";
import { startUpload, uploadPart } from "./upload.ts";

const cleanUpJob = defineJob({
    name: "clean-up-files",
    payload: z.object({}),
    schedule: "*/15 * * * *",
});

export function createFilesModule(context: ServerContext): ServerModule {
    return {
        personalData: createFileDataHandler(context),
        routes: [
            defineRoute({
                operationId: "startUpload",
                method: "post",
                path: "/files",
                summary: "Start an upload, or list the missing parts of the upload with this id",
                access: "member",
                input: { body: fileInfoSchema },
                output: uploadStateSchema,
                handle: ({ body, caller }) => startUpload(context, caller, body),
            }),
            defineRoute({
                operationId: "uploadPart",
                method: "put",
                path: "/files/:id/parts/:partIndex",
                summary: "Store one part. The file is complete when no part is missing",
                access: "member",
                input: { headers: partHeadersSchema, params: partParamsSchema },
                output: z.void(),
                consumes: "application/octet-stream",
                handle: ({ caller, headers, params, request }) =>
                    uploadPart(context, caller, {
                        // A destroyed request could not carry the refusal of an oversized part.
                        content: releaseAfterUse(request.iterator({ destroyOnReturn: false })),
                        digest: Buffer.from(headers["content-sha256"], "hex"),
                        fileId: params.id,
                        partIndex: params.partIndex,
                    }),
            }),
            defineRoute({
                operationId: "downloadFile",
                method: "get",
                path: "/files/:id",
                summary: "Download a file, or the bytes that the Range header names",
                access: "member",
                input: { params: idParamsSchema },
                output: z.void(),
                produces: "application/octet-stream",
                handle: ({ caller, params, ...exchange }) =>
                    sendFile(context, caller, params.id, exchange),
            }),
        ],
        jobHandlers: [defineJobHandler(cleanUpJob, () => cleanUpFiles(context))],
    };
}
