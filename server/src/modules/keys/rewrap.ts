import type { ServerContext } from "../../context.ts";
import type { OrgKey } from "./repository.ts";

import assert from "node:assert";

import { sql } from "kysely";

import { isOrgKeyUnavailable, unwrapKeys, wrapKeys } from "./availability.ts";
import { rewrapJob } from "./jobs.ts";
import { listOrgKeysInUse } from "./repository.ts";

export const REWRAP_BATCH_SIZE = 500;

const WRAPPED_KEY_TABLES = [
    { name: "recordKeys", idColumn: sql.ref("version"), idType: sql`integer` },
    { name: "files", idColumn: sql.ref("id"), idType: sql`uuid` },
] as const;

interface WrappedKeyRow {
    id: number | string;
    wrappedKey: Buffer;
}

/**
 * Rewraps one batch and enqueues the next, so that orgs share the worker. Each row names its org key
 * version, which is all the state that resuming needs.
 */
export async function rewrapNextBatch(context: ServerContext, orgId: string): Promise<void> {
    const [currentKey, ...previousKeys] = await listOrgKeysInUse(context, orgId);
    let rewrappedCount = 0;
    try {
        for (const previousKey of previousKeys) {
            for (const table of WRAPPED_KEY_TABLES) {
                rewrappedCount += await rewrapRows(context, table, { currentKey, previousKey });
            }
        }
    } catch (error) {
        if (isOrgKeyUnavailable(error)) {
            // `changeOrgKeys` enqueues the job again when the key is reachable.
            return;
        }
        throw error;
    }
    if (rewrappedCount > 0) {
        await context.jobs.enqueue(context.database, rewrapJob, { orgId });
    }
}

/** Returns the number of rewrapped rows. */
async function rewrapRows(
    context: ServerContext,
    { idColumn, idType, name }: (typeof WRAPPED_KEY_TABLES)[number],
    { currentKey, previousKey }: Record<"currentKey" | "previousKey", OrgKey>,
): Promise<number> {
    const isPending = sql`org_id = ${previousKey.orgId} AND org_key_version = ${previousKey.version}`;
    const { rows } = await sql<WrappedKeyRow>`
        SELECT ${idColumn} AS id, wrapped_key FROM ${sql.table(name)}
        WHERE ${isPending} ORDER BY ${idColumn} LIMIT ${REWRAP_BATCH_SIZE}
    `.execute(context.database);
    const intactRows = rows.length > 0 ? await unwrapIntactRows(context, previousKey, rows) : [];
    if (intactRows.length === 0) {
        return 0;
    }

    const ids = intactRows.map((row) => row.id);
    const keys = intactRows.map((row) => row.key);
    const wrappedKeys = await wrapKeys(context, currentKey, keys);
    // The range keeps the plan index-bounded while the statistics of org_key_version are outdated.
    await sql`
        UPDATE ${sql.table(name)}
        SET org_key_version = ${currentKey.version}, wrapped_key = batch.new_key
        FROM unnest(${ids}::${idType}[], ${wrappedKeys}::bytea[]) AS batch (row_id, new_key)
        WHERE ${isPending} AND ${idColumn} = batch.row_id
            AND ${idColumn} BETWEEN ${ids[0]} AND ${ids.at(-1)}
    `.execute(context.database);
    return intactRows.length;
}

/** One corrupt row fails a whole Transit batch, so a failed batch is bisected. */
async function unwrapIntactRows(
    context: ServerContext,
    orgKey: OrgKey,
    rows: WrappedKeyRow[],
): Promise<(WrappedKeyRow & { key: Buffer })[]> {
    try {
        const keys = await unwrapKeys(context, orgKey, rows);
        return rows.map((row, index) => {
            const key = keys[index];
            assert(key);
            return { ...row, key };
        });
    } catch (error) {
        if (isOrgKeyUnavailable(error)) {
            throw error;
        }
        if (rows.length === 1) {
            context.logger.error(
                { err: error, orgId: orgKey.orgId, rowId: rows[0]?.id },
                "The rewrap skipped a row whose wrapped_key cannot be unwrapped",
            );
            return [];
        }
        const middleIndex = Math.floor(rows.length / 2);
        return [
            ...(await unwrapIntactRows(context, orgKey, rows.slice(0, middleIndex))),
            ...(await unwrapIntactRows(context, orgKey, rows.slice(middleIndex))),
        ];
    }
}
