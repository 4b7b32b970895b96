import type { Config } from "../../config.ts";
import type { Database } from "../../database/database.ts";

import { decryptBytes, deriveKey, encryptBytes, generateKey } from "../../crypto/aes-gcm.ts";

export interface OrgKeyDependencies {
    config: Config;
    database: Database;
}

/** A record key or a file's data key, encrypted under one version of the org key. */
export interface WrappedKey {
    orgKeyVersion: number;
    wrappedKey: Buffer;
}

export async function createManagedOrgKey(
    { config, database }: OrgKeyDependencies,
    orgId: string,
    version: number,
): Promise<void> {
    const wrappedKey = encryptBytes(deriveWrappingKey(config), generateKey(), orgId);
    await database.insertInto("orgKeys").values({ orgId, version, wrappedKey }).execute();
}

export async function wrapKey(
    { config, database }: OrgKeyDependencies,
    orgId: string,
    key: Buffer,
): Promise<WrappedKey> {
    const row = await database
        .selectFrom("orgKeys")
        .select(["version", "wrappedKey"])
        .where("orgId", "=", orgId)
        .orderBy("version", "desc")
        .limit(1)
        .executeTakeFirstOrThrow();
    const orgKey = decryptBytes(deriveWrappingKey(config), row.wrappedKey, orgId);
    return { orgKeyVersion: row.version, wrappedKey: encryptBytes(orgKey, key, orgId) };
}

export async function unwrapKey(
    { config, database }: OrgKeyDependencies,
    orgId: string,
    { orgKeyVersion, wrappedKey }: WrappedKey,
): Promise<Buffer> {
    const row = await database
        .selectFrom("orgKeys")
        .select("wrappedKey")
        .where("orgId", "=", orgId)
        .where("version", "=", orgKeyVersion)
        .executeTakeFirstOrThrow();
    const orgKey = decryptBytes(deriveWrappingKey(config), row.wrappedKey, orgId);
    return decryptBytes(orgKey, wrappedKey, orgId);
}

function deriveWrappingKey(config: Config): Buffer {
    return deriveKey(config.MASTER_KEY, "org-key-wrapping");
}
