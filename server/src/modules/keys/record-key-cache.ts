import type { ServerContext } from "../../context.ts";
import type { RecordCipher, RecordKey } from "./record-cipher.ts";

import { HOUR_MS, MINUTE_MS } from "../../clock.ts";
import { createRecordCipher } from "./record-cipher.ts";

const RECORD_KEY_CACHE_LIFETIME_MS = HOUR_MS;
/** Keys in use are unwrapped again in the background, so an outage starts with a fresh cache. */
const RECORD_KEY_RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;
const VERSION_CHECK_INTERVAL_MS = 1000;
/** A new record key encrypts only after every process has had time to load it for decryption. */
export const RECORD_KEY_ACTIVATION_DELAY_MS = 5000;

interface UnwrappedKeys {
    keys: RecordKey[];
    renewAtMs: number;
    unwrappedAtMs: number;
}

/** Holds one org's record keys. The returned function gives the cipher for the current time. */
export function createRecordKeyCache(
    context: ServerContext,
    orgId: string,
): () => Promise<RecordCipher> {
    const { clock, database, keyRing, logger } = context;
    const rowsQuery = database
        .selectFrom("recordKeys")
        .selectAll()
        .where("orgId", "=", orgId)
        .orderBy("version");
    let unwrapped: undefined | UnwrappedKeys;
    let current: { cipher: Promise<RecordCipher>; expiresAtMs: number } | undefined;
    let evictionTimer: NodeJS.Timeout | undefined;

    async function unwrapRecordKeys(): Promise<UnwrappedKeys> {
        const unwrappedAtMs = clock.now().getTime();
        const rows = await rowsQuery.execute();
        const keys = await Promise.all(
            rows.map(async (row) => ({
                key: await keyRing.unwrapKey(orgId, row),
                version: row.version,
            })),
        );
        clearTimeout(evictionTimer);
        evictionTimer = setTimeout(() => {
            unwrapped = current = undefined;
        }, RECORD_KEY_CACHE_LIFETIME_MS).unref();
        const renewAtMs = unwrappedAtMs + RECORD_KEY_RENEWAL_INTERVAL_MS;
        unwrapped = { keys, renewAtMs, unwrappedAtMs };
        return unwrapped;
    }

    async function getRecordKeys(expectedCount: number, nowMs: number): Promise<UnwrappedKeys> {
        if (
            unwrapped?.keys.length !== expectedCount ||
            nowMs >= unwrapped.unwrappedAtMs + RECORD_KEY_CACHE_LIFETIME_MS
        ) {
            return unwrapRecordKeys();
        }
        if (nowMs >= unwrapped.renewAtMs) {
            unwrapped.renewAtMs = nowMs + RECORD_KEY_RENEWAL_INTERVAL_MS;
            unwrapRecordKeys().catch((error: unknown) => {
                logger.info({ err: error, orgId }, "Renewing the cached record keys failed");
            });
        }
        return unwrapped;
    }

    async function loadCipher(nowMs: number): Promise<RecordCipher> {
        const rows = await rowsQuery.execute();
        const { keys } = await getRecordKeys(rows.length, nowMs);
        const activeRow = rows.findLast(
            (row) => row.createdAt.getTime() + RECORD_KEY_ACTIVATION_DELAY_MS <= nowMs,
        );
        return createRecordCipher(orgId, keys, activeRow?.version ?? 1, logger);
    }

    // Concurrent callers share one promise, so they continue in the order in which they called.
    return () => {
        const nowMs = clock.now().getTime();
        if (current === undefined || nowMs >= current.expiresAtMs) {
            const entry = { cipher: loadCipher(nowMs), expiresAtMs: Infinity };
            entry.cipher.then(
                () => (entry.expiresAtMs = nowMs + VERSION_CHECK_INTERVAL_MS),
                () => (entry.expiresAtMs = 0),
            );
            current = entry;
        }
        return current.cipher;
    };
}
