import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { RetentionRule } from "../../hooks/retention.ts";
import type { ExpiredCounts, RetentionPolicy } from "./schemas.ts";

import { isDeepStrictEqual } from "node:util";

import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { defineJob } from "../../jobs/job.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";

/** One job per org, so that a failure delays no other org. The next hourly run replaces a retry. */
export const retentionJob = defineJob({
    name: "apply-retention-policy",
    payload: z.object({ orgId: idSchema }),
    isLongRunning: true,
    retryLimit: 0,
});

export async function getRetentionPolicy(
    database: Database,
    orgId: string,
): Promise<RetentionPolicy> {
    const row = await database
        .selectFrom("retentionPolicies")
        .select(["messageDays", "mailDays", "trashDays"])
        .where("orgId", "=", orgId)
        .executeTakeFirst();
    return { mailDays: null, messageDays: null, trashDays: null, ...row };
}

export async function setRetentionPolicy(
    context: ServerContext,
    caller: Caller,
    policy: RetentionPolicy,
): Promise<void> {
    const { orgId } = caller;
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        if (isDeepStrictEqual(await getRetentionPolicy(transaction, orgId), policy)) {
            return;
        }
        await transaction
            .insertInto("retentionPolicies")
            .values({ ...policy, orgId })
            .onConflict((conflict) => conflict.column("orgId").doUpdateSet(policy))
            .execute();
        await context.jobs.enqueue(transaction, retentionJob, { orgId });
        await appendAuditEntry(context, transaction, caller, {
            action: "settings.retention",
            targetId: orgId,
        });
    });
    context.realtime.invalidateResource(getOrgRoom(orgId), "retention");
}

/** Counts the records that `policy` would delete now. */
export async function countExpiredRecords(
    context: ServerContext,
    orgId: string,
    policy: RetentionPolicy,
): Promise<ExpiredCounts> {
    const counts = { mailCount: 0, messageCount: 0, trashCount: 0 };
    for (const rule of context.retentionRules) {
        const cutoff = getCutoff(context, policy, rule);
        if (cutoff !== null) {
            counts[`${rule.kind}Count`] += await rule.countExpired({ cutoff, orgId });
        }
    }
    return counts;
}

export async function applyRetentionPolicy(context: ServerContext, orgId: string): Promise<void> {
    for (const rule of context.retentionRules) {
        // An admin can change the policy while an earlier rule runs.
        const cutoff = getCutoff(context, await getRetentionPolicy(context.database, orgId), rule);
        if (cutoff !== null) {
            await rule.deleteExpired({ cutoff, orgId });
        }
    }
}

export async function enqueueRetentionJobs({ database, jobs }: ServerContext): Promise<void> {
    for (const row of await database.selectFrom("retentionPolicies").select("orgId").execute()) {
        await jobs.enqueue(database, retentionJob, row);
    }
}

function getCutoff(
    { clock }: ServerContext,
    policy: RetentionPolicy,
    { kind }: RetentionRule,
): Date | null {
    const dayCount = policy[`${kind}Days`];
    return dayCount === null ? null : addMilliseconds(clock.now(), -dayCount * DAY_MS);
}
