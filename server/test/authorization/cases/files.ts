import type { AuthorizationCases } from "../authorization-case.ts";

import { computeSha256, startUpload, uploadFile } from "../../support/files.ts";

const content = Buffer.from("private content");

export const fileCases: AuthorizationCases = {
    startUpload: {
        arrange: async ({ owner }) => ({ body: await startUpload(owner, content.length) }),
        nonMember: "not_found",
        otherOrg: "not_found",
    },
    uploadPart: {
        arrange: async ({ owner }) => ({
            body: content,
            headers: { "Content-SHA256": computeSha256(content) },
            params: { id: (await startUpload(owner, content.length)).id, partIndex: 0 },
        }),
        nonMember: "not_found",
        otherOrg: "not_found",
    },
    downloadFile: {
        arrange: async ({ owner }) => ({
            params: { id: (await uploadFile(owner, content)).id },
            privateValues: [content.toString()],
        }),
        nonMember: "not_found",
        otherOrg: "not_found",
    },
};
