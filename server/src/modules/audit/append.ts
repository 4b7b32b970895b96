import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { AuditAction } from "./actions.ts";

import { randomUUID } from "node:crypto";

import { generateKey } from "../../crypto/aes-gcm.ts";
import { computeEntryHash, computeLink, unwrapAuditKey, wrapAuditKey } from "./chain.ts";

/** A `Caller` is an actor. `userId` is null for a guest, an operator or a failed sign-in. */
export interface AuditActor {
    ipAddress: string | null;
    orgId: string;
    userId: string | null;
}

export interface AuditedAction {
    action: AuditAction;
    /** The member whom the action affects, such as the assignee of a task. */
    subjectId?: string | null;
    targetId: string;
}

export function getOperatorActor(orgId: string): AuditActor {
    return { ipAddress: null, orgId, userId: null };
}

export async function createAuditChain(
    { config }: ServerContext,
    transaction: Transaction,
    orgId: string,
): Promise<void> {
    const key = generateKey();
    await transaction
        .insertInto("auditChains")
        .values({
            headLink: computeLink(key, null),
            orgId,
            wrappedKey: wrapAuditKey(config, orgId, key),
        })
        .execute();
}

/** Locks the org's chain until commit. Call it last in `transaction`, or locks can deadlock. */
export async function appendAuditEntry(
    { clock, config }: ServerContext,
    transaction: Transaction,
    { ipAddress, orgId, userId }: AuditActor,
    { action, subjectId = null, targetId }: AuditedAction,
): Promise<void> {
    const chain = await transaction
        .selectFrom("auditChains")
        .selectAll()
        .where("orgId", "=", orgId)
        .forUpdate()
        .executeTakeFirstOrThrow();
    const key = unwrapAuditKey(config, orgId, chain.wrappedKey);
    const entry = {
        action,
        actorId: userId,
        at: clock.now(),
        id: randomUUID(),
        sequenceNumber: chain.entryCount + 1,
        subjectId,
        targetId,
    };
    const hash = computeEntryHash(key, chain.headLink, entry);

    await transaction
        .with("newEntry", (query) =>
            query.insertInto("auditEntries").values({ ...entry, hash, orgId }),
        )
        .updateTable("auditChains")
        .set({ entryCount: entry.sequenceNumber, headLink: computeLink(key, hash) })
        .where("orgId", "=", orgId)
        .execute();
    if (ipAddress !== null) {
        await transaction
            .insertInto("auditIpAddresses")
            .values({ entryId: entry.id, ipAddress, orgId })
            .execute();
    }
}
