import type { Clock } from "../../clock.ts";
import type { Transaction } from "../../database/database.ts";
import type { OrgKeyDependencies, WrappedKey } from "./org-keys.ts";
import type { RecordCipher } from "./record-cipher.ts";

import { addMilliseconds, HOUR_MS } from "../../clock.ts";
import { generateKey } from "../../crypto/aes-gcm.ts";
import { createManagedOrgKey, unwrapKey, wrapKey } from "./org-keys.ts";
import { createRecordCipher } from "./record-cipher.ts";

const RECORD_KEY_CACHE_LIFETIME_MS = HOUR_MS;

/**
 * Except for `createOrgKeys`, these functions use their own database connection. Call them before
 * opening a transaction, or concurrent transactions can exhaust the pool and deadlock.
 */
export interface KeyRing {
    createOrgKeys: (transaction: Transaction, orgId: string) => Promise<void>;
    getRecordCipher: (orgId: string) => Promise<RecordCipher>;
    wrapKey: (orgId: string, key: Buffer) => Promise<WrappedKey>;
    unwrapKey: (orgId: string, wrappedKey: WrappedKey) => Promise<Buffer>;
}

export function createKeyRing(dependencies: OrgKeyDependencies & { clock: Clock }): KeyRing {
    const cache = new Map<string, { cipher: Promise<RecordCipher>; expiresAt: Date }>();

    return {
        async createOrgKeys(transaction, orgId) {
            const transactionDependencies = { ...dependencies, database: transaction };
            await createManagedOrgKey(transactionDependencies, orgId, 1);
            const recordKey = await wrapKey(transactionDependencies, orgId, generateKey());
            await transaction
                .insertInto("recordKeys")
                .values({ ...recordKey, orgId, version: 1 })
                .execute();
        },
        getRecordCipher(orgId) {
            const now = dependencies.clock.now();
            const entry = cache.get(orgId);
            if (entry && entry.expiresAt > now) {
                return entry.cipher;
            }
            const cipher = loadRecordCipher(dependencies, orgId).catch((error: unknown) => {
                cache.delete(orgId);
                throw error;
            });
            cache.set(orgId, {
                cipher,
                expiresAt: addMilliseconds(now, RECORD_KEY_CACHE_LIFETIME_MS),
            });
            return cipher;
        },
        wrapKey: (orgId, key) => wrapKey(dependencies, orgId, key),
        unwrapKey: (orgId, wrappedKey) => unwrapKey(dependencies, orgId, wrappedKey),
    };
}

async function loadRecordCipher(
    dependencies: OrgKeyDependencies,
    orgId: string,
): Promise<RecordCipher> {
    const rows = await dependencies.database
        .selectFrom("recordKeys")
        .selectAll()
        .where("orgId", "=", orgId)
        .orderBy("version")
        .execute();
    const recordKeys = await Promise.all(
        rows.map(async (row) => ({
            key: await unwrapKey(dependencies, orgId, row),
            version: row.version,
        })),
    );
    return createRecordCipher(orgId, recordKeys);
}
