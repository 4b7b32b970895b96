import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { OrgKey, OrgKeysInUse } from "./repository.ts";
import type { ByokStatus, OrgKeyState } from "./schemas.ts";

import { acquireAdvisoryLock } from "../../database/advisory-lock.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { notifyMember } from "../notifications/index.ts";
import { rewrapJob } from "./jobs.ts";
import { countKeysToRewrap, listOrgKeysInUse } from "./repository.ts";
import { byokStatusEvent } from "./schemas.ts";

export async function getOrgKeyState(context: ServerContext, orgId: string): Promise<OrgKeyState> {
    const keys = await listOrgKeysInUse(context, orgId);
    const [currentKey] = keys;
    const { failureCode, source, verifiedAt } = keys.find(hasFailed) ?? currentKey;
    const transitKey = source.kind === "transit" ? source : null;
    const remainingCount = await countKeysToRewrap(context.database, currentKey);
    const totalCount = Math.max(currentKey.rewrapCount, remainingCount);
    return {
        byokStatus: getByokStatus(keys),
        byokKeyRef: transitKey?.keyRef ?? null,
        serviceUrl: transitKey?.serviceUrl ?? null,
        lastVerifiedAt: transitKey && verifiedAt.toISOString(),
        failureCode,
        rewrap: remainingCount > 0 ? { remainingCount, totalCount } : null,
    };
}

/**
 * The write path for an org's keys. Its lock orders the changes of all server processes, so each
 * change of `byokStatus` is announced once. It starts or resumes the rewrap job when one is due.
 */
export async function changeOrgKeys(
    context: ServerContext,
    orgId: string,
    applyChange: (transaction: Transaction, currentKey: OrgKey) => Promise<void>,
): Promise<void> {
    const changedStatus = await context.database.transaction().execute(async (transaction) => {
        const store = { config: context.config, database: transaction };
        await acquireAdvisoryLock(transaction, `org-keys:${orgId}`);
        const previousKeys = await listOrgKeysInUse(store, orgId);
        await applyChange(transaction, previousKeys[0]);

        const keys = await listOrgKeysInUse(store, orgId);
        const status = getByokStatus(keys);
        if (keys.length > 1 && status !== "unreachable") {
            await context.jobs.enqueue(transaction, rewrapJob, { orgId });
        }
        return status === getByokStatus(previousKeys) ? null : status;
    });

    context.realtime.invalidateResource(getOrgRoom(orgId), "org-key");
    if (changedStatus !== null) {
        context.realtime.emit(getOrgRoom(orgId), byokStatusEvent, { byokStatus: changedStatus });
    }
    if (changedStatus === "unreachable") {
        await notifyAdmins(context, orgId);
    }
}

function getByokStatus(keys: OrgKeysInUse): ByokStatus {
    if (keys.some(hasFailed)) {
        return "unreachable";
    }
    return keys[0].source.kind === "transit" ? "active" : "none";
}

function hasFailed(key: OrgKey): boolean {
    return key.failureCode !== null;
}

async function notifyAdmins(context: ServerContext, orgId: string): Promise<void> {
    const admins = await context.database
        .selectFrom("users")
        .select("id")
        .where((where) => where.and({ orgId, role: "admin", status: "active" }))
        .execute();
    const adminIds = admins.map((admin) => admin.id);
    notifyMember(context, adminIds, { actorId: null, kind: "byok_alert", targetId: orgId });
}
