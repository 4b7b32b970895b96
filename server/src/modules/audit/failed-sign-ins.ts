import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { AuditedAction } from "./append.ts";

import { HOUR_MS, MINUTE_MS } from "../../clock.ts";
import { countAttempt } from "../rate-limits/index.ts";
import { appendAuditEntry } from "./append.ts";

// Anyone can cause these entries, and none can be deleted. Attempts above a limit are not recorded.
const THROTTLED_ENTRY_LIMIT: RateLimit = {
    name: "audit-throttled-sign-in",
    maxCount: 1,
    windowMs: 15 * MINUTE_MS,
};
export const UNIDENTIFIED_ENTRY_LIMIT: RateLimit = {
    name: "audit-unidentified-sign-in",
    maxCount: 20,
    windowMs: HOUR_MS,
};

interface SignInSource {
    ipAddress: string | null;
    orgId: string;
}

/** Records a refused credential of member `userId`. The sign-in's own throttling bounds these. */
export function appendFailedSignIn(
    context: ServerContext,
    transaction: Transaction,
    source: SignInSource,
    userId: string,
): Promise<void> {
    const entry = { action: "auth.sign_in_failed", subjectId: userId, targetId: userId } as const;
    return appendAuditEntry(context, transaction, { ...source, userId: null }, entry);
}

/** Call it outside a transaction. */
export async function recordThrottledSignIn(
    context: ServerContext,
    source: SignInSource,
    userId: string,
): Promise<void> {
    if (await countEntry(context, THROTTLED_ENTRY_LIMIT, userId)) {
        await commitEntry(context, source, {
            action: "auth.sign_in_throttled",
            subjectId: userId,
            targetId: userId,
        });
    }
}

/** Records a sign-in that failed without naming a member. Call it outside a transaction. */
export async function recordUnidentifiedSignIn(
    context: ServerContext,
    source: SignInSource,
): Promise<void> {
    if (await countEntry(context, UNIDENTIFIED_ENTRY_LIMIT, source.orgId)) {
        await commitEntry(context, source, {
            action: "auth.sign_in_unidentified",
            targetId: source.orgId,
        });
    }
}

/** Returns whether the entry is within `limit`. */
async function countEntry(context: ServerContext, limit: RateLimit, key: string): Promise<boolean> {
    return (await countAttempt(context, limit, key)) <= limit.maxCount;
}

function commitEntry(
    context: ServerContext,
    source: SignInSource,
    entry: AuditedAction,
): Promise<void> {
    return context.database
        .transaction()
        .execute((transaction) =>
            appendAuditEntry(context, transaction, { ...source, userId: null }, entry),
        );
}
