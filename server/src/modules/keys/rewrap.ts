import type { ServerContext } from "../../context.ts";
import type { OrgKey } from "./repository.ts";

import { sql } from "kysely";

import { isOrgKeyUnavailable, unwrapKeys, wrapKeys } from "./availability.ts";
import { rewrapJob } from "./jobs.ts";
import { listOrgKeysInUse } from "./repository.ts";

export const REWRAP_BATCH_SIZE = 500;

const WRAPPED_KEY_TABLES = [
    { name: "recordKeys", idColumn: sql.ref("version"), idType: sql`integer` },
    { name: "files", idColumn: sql.ref("id"), idType: sql`uuid` },
] as const;

/**
 * Rewraps one batch and enqueues the next, so that orgs share the worker. Each row names its org key
 * version, which is all the state that resuming needs.
 */
export async function rewrapNextBatch(context: ServerContext, orgId: string): Promise<void> {
    const [currentKey, previousKey] = await listOrgKeysInUse(context, orgId);
    if (previousKey === undefined) {
        return;
    }
    try {
        for (const table of WRAPPED_KEY_TABLES) {
            await rewrapRows(context, table, { currentKey, previousKey });
        }
    } catch (error) {
        if (isOrgKeyUnavailable(error)) {
            // `changeOrgKeys` enqueues the job again when the key is reachable.
            return;
        }
        throw error;
    }
    await context.jobs.enqueue(context.database, rewrapJob, { orgId });
}

async function rewrapRows(
    context: ServerContext,
    { idColumn, idType, name }: (typeof WRAPPED_KEY_TABLES)[number],
    { currentKey, previousKey }: Record<"currentKey" | "previousKey", OrgKey>,
): Promise<void> {
    const isPending = sql`org_id = ${previousKey.orgId} AND org_key_version = ${previousKey.version}`;
    const { rows } = await sql<{ id: number | string; wrappedKey: Buffer }>`
        SELECT ${idColumn} AS id, wrapped_key FROM ${sql.table(name)}
        WHERE ${isPending} ORDER BY ${idColumn} LIMIT ${REWRAP_BATCH_SIZE}
    `.execute(context.database);
    if (rows.length === 0) {
        return;
    }

    const ids = rows.map((row) => row.id);
    const keys = await unwrapKeys(context, previousKey, rows);
    const wrappedKeys = await wrapKeys(context, currentKey, keys);
    // The range keeps the plan index-bounded while the statistics of org_key_version are outdated.
    await sql`
        UPDATE ${sql.table(name)}
        SET org_key_version = ${currentKey.version}, wrapped_key = batch.new_key
        FROM unnest(${ids}::${idType}[], ${wrappedKeys}::bytea[]) AS batch (row_id, new_key)
        WHERE ${isPending} AND ${idColumn} = batch.row_id
            AND ${idColumn} BETWEEN ${ids[0]} AND ${ids.at(-1)}
    `.execute(context.database);
}
