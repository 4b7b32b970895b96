import type { ExpressionBuilder, Selectable } from "kysely";

import type { Config } from "../../config.ts";
import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { DB, OrgKeys } from "../../database/schema.generated.ts";
import type { KeySource, VerifiableKey } from "./key-source.ts";

import assert from "node:assert";

import { sql } from "kysely";

import { countRows } from "../../database/count-rows.ts";
import { keySourceCipher } from "./key-source.ts";

const IS_REFERENCED = sql<boolean>`EXISTS (
    SELECT FROM record_keys WHERE org_id = org_keys.org_id AND org_key_version = org_keys.version
    UNION ALL
    SELECT FROM files WHERE org_id = org_keys.org_id AND org_key_version = org_keys.version
)`;

type KeyStore = Pick<ServerContext, "config" | "database">;

export interface OrgKey extends Selectable<OrgKeys> {
    source: KeySource;
}

/** The current version, followed by the older ones that still wrap a key, newest first. */
export type OrgKeysInUse = [OrgKey, ...OrgKey[]];

/** Returns the current version unless `version` is given. */
export async function getOrgKey(
    { config, database }: KeyStore,
    orgId: string,
    version?: number,
): Promise<OrgKey> {
    const row = await database
        .selectFrom("orgKeys")
        .selectAll()
        .where((where) => where.and({ orgId, version }))
        .orderBy("version", "desc")
        .limit(1)
        .executeTakeFirstOrThrow();
    return decryptRow(config, row);
}

export async function listOrgKeysInUse(
    { config, database }: KeyStore,
    orgId: string,
): Promise<OrgKeysInUse> {
    const rows = await selectKeysInUse(database).where("orgId", "=", orgId).execute();
    const [currentKey, ...olderKeys] = rows.map((row) => decryptRow(config, row));
    assert(currentKey, `Org ${orgId} has no org key`);
    return [currentKey, ...olderKeys];
}

export async function listAllKeysInUse({ config, database }: KeyStore): Promise<OrgKey[]> {
    const rows = await selectKeysInUse(database).execute();
    return rows.map((row) => decryptRow(config, row));
}

/** Adds the next version of the org key, and a record key with the same version. */
export async function insertOrgKey(
    { clock, config }: ServerContext,
    transaction: Transaction,
    key: VerifiableKey & { version: number; wrappedRecordKey: Buffer },
): Promise<void> {
    const { orgId, version } = key;
    const commonValues = { createdAt: clock.now(), orgId, version };
    await transaction
        .insertInto("orgKeys")
        .values({
            ...commonValues,
            encryptedSource: keySourceCipher.encrypt(config, orgId, key.source),
            rewrapCount: await countKeysToRewrap(transaction, key),
            verifiedAt: clock.now(),
            wrappedProbe: key.wrappedProbe,
        })
        .execute();
    await transaction
        .insertInto("recordKeys")
        .values({ ...commonValues, orgKeyVersion: version, wrappedKey: key.wrappedRecordKey })
        .execute();
}

/** Does nothing if the key's source has changed since `key` was read. */
export async function updateOrgKey(
    database: Database,
    { encryptedSource, orgId, version }: OrgKey,
    values: Partial<Pick<OrgKey, "encryptedSource" | "failureCode" | "verifiedAt">>,
): Promise<void> {
    await database
        .updateTable("orgKeys")
        .set(values)
        .where((where) => where.and({ encryptedSource, orgId, version }))
        .execute();
}

export async function countKeysToRewrap(
    database: Database,
    currentKey: Pick<OrgKey, "orgId" | "version">,
): Promise<number> {
    let keyCount = 0;
    for (const table of ["recordKeys", "files"] as const) {
        keyCount += await countRows(
            database
                .selectFrom(table)
                .where("orgId", "=", currentKey.orgId)
                .where("orgKeyVersion", "<", currentKey.version),
        );
    }
    return keyCount;
}

/** Deletes the org keys that wrap nothing and whose successor was created before `replacedBefore`. */
export async function deleteUnusedKeys(database: Database, replacedBefore: Date): Promise<void> {
    await database
        .deleteFrom("orgKeys")
        .where((where) =>
            where.exists(
                selectSuccessors(where).where("successors.createdAt", "<", replacedBefore),
            ),
        )
        .where((where) => where.not(IS_REFERENCED))
        .execute();
}

function selectKeysInUse(database: Database) {
    return database
        .selectFrom("orgKeys")
        .selectAll()
        .where((where) => where.not(where.exists(selectSuccessors(where))).or(IS_REFERENCED))
        .orderBy("version", "desc");
}

function selectSuccessors(builder: ExpressionBuilder<DB, "orgKeys">) {
    return builder
        .selectFrom("orgKeys as successors")
        .whereRef("successors.orgId", "=", "orgKeys.orgId")
        .whereRef("successors.version", ">", "orgKeys.version");
}

function decryptRow(config: Config, row: Selectable<OrgKeys>): OrgKey {
    return { ...row, source: keySourceCipher.decrypt(config, row.orgId, row.encryptedSource) };
}
