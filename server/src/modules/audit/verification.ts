import type { Config } from "../../config.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { AuditEntries } from "../../database/schema.generated.ts";
import type { AuditVerification } from "./schemas.ts";

import { computeEntryHash, computeLink, unwrapAuditKey } from "./chain.ts";
import { SCAN_BATCH_SIZE } from "./repository.ts";

interface ChainCheck {
    faultKind: "altered" | "missing" | null;
    intactCount: number;
}

/** Recomputes the org's chain on one snapshot and names the first altered or missing entry. */
export async function verifyAuditLog(
    { clock, config, database }: ServerContext,
    orgId: string,
): Promise<AuditVerification> {
    const { faultKind, intactCount } = await database
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute((transaction) => checkChain(config, transaction, orgId));
    return {
        checkedAt: clock.now().toISOString(),
        fault: faultKind && { kind: faultKind, sequenceNumber: intactCount + 1 },
        intactCount,
    };
}

async function checkChain(
    config: Config,
    transaction: Transaction,
    orgId: string,
): Promise<ChainCheck> {
    const chain = await transaction
        .selectFrom("auditChains")
        .selectAll()
        .where("orgId", "=", orgId)
        .executeTakeFirst();
    if (chain === undefined) {
        return { faultKind: "missing", intactCount: 0 };
    }
    const key = unwrapAuditKey(config, orgId, chain.wrappedKey);
    let link = computeLink(key, null);
    let intactCount = 0;
    for await (const entry of readEntries(transaction, orgId)) {
        if (entry.sequenceNumber !== intactCount + 1) {
            return { faultKind: "missing", intactCount };
        }
        if (!entry.hash.equals(computeEntryHash(key, link, entry))) {
            return { faultKind: "altered", intactCount };
        }
        link = computeLink(key, entry.hash);
        intactCount += 1;
    }
    return { faultKind: link.equals(chain.headLink) ? null : "missing", intactCount };
}

async function* readEntries(transaction: Transaction, orgId: string): AsyncGenerator<AuditEntries> {
    let batch: AuditEntries[] = [];
    do {
        batch = await transaction
            .selectFrom("auditEntries")
            .selectAll()
            .where("orgId", "=", orgId)
            .where("sequenceNumber", ">", batch.at(-1)?.sequenceNumber ?? Number.MIN_SAFE_INTEGER)
            .orderBy("sequenceNumber")
            .limit(SCAN_BATCH_SIZE)
            .execute();
        yield* batch;
    } while (batch.length === SCAN_BATCH_SIZE);
}
