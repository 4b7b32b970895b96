import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { FileRow } from "./repository.ts";
import type { FileInfo } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { findFile } from "./repository.ts";

interface ReadGrant {
    file: FileRow;
    recordRead?: () => Promise<void> | undefined;
}

export async function authorizeUpload(
    database: Database,
    { orgId, userId }: Caller,
    fileId: string,
): Promise<FileRow> {
    const file = await findFile(database, orgId, fileId);
    if (file?.uploaderId !== userId) {
        throw createNotFoundError(fileId);
    }
    return file;
}

/** The uploader may read a file until its first reference. Afterwards only references count. */
export async function authorizeRead(
    { clock, database, fileAccessPolicies }: ServerContext,
    caller: Caller,
    fileId: string,
): Promise<ReadGrant> {
    const file = await findFile(database, caller.orgId, fileId);
    if (file === undefined) {
        throw createNotFoundError(fileId);
    }
    if (file.uploaderId === caller.userId && file.expiresAt && file.expiresAt > clock.now()) {
        if (file.missingPartCount > 0) {
            throw new ApiError(
                "upload_incomplete",
                `File id ${fileId} has missingPartCount ${file.missingPartCount}`,
            );
        }
        return { file };
    }

    const references = await database
        .selectFrom("fileReferences")
        .select(["referrerId", "referrerType"])
        .where("fileId", "=", fileId)
        .execute();
    for (const policy of fileAccessPolicies) {
        const referrerIds = references
            .filter((reference) => reference.referrerType === policy.referrerType)
            .map((reference) => reference.referrerId);
        const referrerId =
            referrerIds.length > 0 && (await policy.findReadableReferrer(caller, referrerIds));
        if (referrerId) {
            return {
                file,
                recordRead: () => policy.recordRead?.(caller, referrerId, file.uploaderId),
            };
        }
    }
    throw createNotFoundError(fileId);
}

/**
 * Checks that `caller` may attach `files` to a record: each is complete, readable by them and of the
 * stated size. It uses its own database connections, so call it before opening a transaction.
 */
export async function authorizeFiles(
    context: ServerContext,
    caller: Caller,
    files: Pick<FileInfo, "id" | "sizeBytes">[],
): Promise<void> {
    for (const { id, sizeBytes } of files) {
        const { file, recordRead } = await authorizeRead(context, caller, id);
        if (file.sizeBytes !== sizeBytes) {
            throw new ApiError(
                "invalid_request",
                `File id ${id} has sizeBytes ${file.sizeBytes}, not ${sizeBytes}`,
            );
        }
        await recordRead?.();
    }
}

function createNotFoundError(fileId: string): ApiError {
    return new ApiError("not_found", `No file has id ${fileId}`);
}
