import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "./record-cipher.ts";

import assert from "node:assert";

import { unwrapKeys, wrapKeys } from "./availability.ts";
import { generateManagedSource, wrapInitialValues } from "./key-source.ts";
import { createRecordKeyCache } from "./record-key-cache.ts";
import { getOrgKey, insertOrgKey } from "./repository.ts";

/** A record key or a file's data key, encrypted under one version of the org key. */
interface WrappedKey {
    orgKeyVersion: number;
    wrappedKey: Buffer;
}

/**
 * Except for `createOrgKeys`, these functions use their own database connection, can wait for the
 * org's key service, and can throw `org_key_unavailable`. Call them before opening a transaction.
 */
export interface KeyRing {
    createOrgKeys: (transaction: Transaction, orgId: string) => Promise<void>;
    /** A cipher knows only the record keys that exist now: do not keep it beyond one unit of work. */
    getRecordCipher: (orgId: string) => Promise<RecordCipher>;
    wrapKey: (orgId: string, key: Buffer) => Promise<WrappedKey>;
    unwrapKey: (orgId: string, wrappedKey: WrappedKey) => Promise<Buffer>;
}

/** The key ring is a part of the context that it uses, so it receives the context lazily. */
export function createKeyRing(getContext: () => ServerContext): KeyRing {
    const cipherGetters = new Map<string, () => Promise<RecordCipher>>();

    return {
        async createOrgKeys(transaction, orgId) {
            const source = generateManagedSource();
            const key = await wrapInitialValues(getContext(), { orgId, source });
            await insertOrgKey(getContext(), transaction, { ...key, version: 1 });
        },
        getRecordCipher(orgId) {
            const getCipher = cipherGetters.get(orgId) ?? createRecordKeyCache(getContext(), orgId);
            cipherGetters.set(orgId, getCipher);
            return getCipher();
        },
        async wrapKey(orgId, key) {
            const orgKey = await getOrgKey(getContext(), orgId);
            const [wrappedKey] = await wrapKeys(getContext(), orgKey, [key]);
            assert(wrappedKey);
            return { orgKeyVersion: orgKey.version, wrappedKey };
        },
        async unwrapKey(orgId, wrappedKey) {
            const orgKey = await getOrgKey(getContext(), orgId, wrappedKey.orgKeyVersion);
            const [key] = await unwrapKeys(getContext(), orgKey, [wrappedKey]);
            assert(key);
            return key;
        },
    };
}
