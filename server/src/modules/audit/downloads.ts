import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { FileAccessPolicy } from "../../hooks/file-access.ts";
import type { AuditAction } from "./actions.ts";

import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { appendAuditEntry } from "./append.ts";

/** The range requests for one content within this time are one download. */
export const DOWNLOAD_WINDOW_MS = 10 * MINUTE_MS;

/** Skips the caller's own uploads, because each save of a draft reads its attachments. */
export function createDownloadRecorder(
    context: ServerContext,
    action: AuditAction,
): FileAccessPolicy["recordRead"] {
    return async (caller, targetId, uploaderId) => {
        const download = { action, targetId };
        if (uploaderId === caller.userId || (await hasRecentEntry(context, caller, download))) {
            return;
        }
        await context.database
            .transaction()
            .execute((transaction) => appendAuditEntry(context, transaction, caller, download));
    };
}

async function hasRecentEntry(
    { clock, database }: ServerContext,
    { orgId, userId }: Caller,
    download: { action: AuditAction; targetId: string },
): Promise<boolean> {
    const entry = await database
        .selectFrom("auditEntries")
        .select("id")
        .where((where) => where.and({ ...download, actorId: userId, orgId }))
        .where("at", ">", addMilliseconds(clock.now(), -DOWNLOAD_WINDOW_MS))
        .executeTakeFirst();
    return entry !== undefined;
}
