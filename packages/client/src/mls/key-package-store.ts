import type { KeyPackage } from "ts-mls";

import type { Database } from "../database";
import type { MlsIdentity } from "./identity";
import type { OwnKeyPackage } from "./protocol/key-packages";

import { concatBytes, randomBytes } from "@noble/hashes/utils.js";
import nacl from "tweetnacl";

import { generateKeyPackage, getKeyPackageReference } from "./protocol/key-packages";
import { encodeMessage } from "./protocol/wire-format";

const PRIVATE_KEY_BYTES = 32;
const NONCE_BYTES = nacl.secretbox.nonceLength;

/** Stores the private keys, and resolves the package to publish. */
export async function createKeyPackage(
    database: Database,
    identity: MlsIdentity,
    { expiresAt, isLastResort }: { expiresAt: Date; isLastResort: boolean },
): Promise<string> {
    const { privatePackage, publicPackage } = await generateKeyPackage(identity, expiresAt);
    const privateKeys = concatBytes(privatePackage.initPrivateKey, privatePackage.hpkePrivateKey);
    const nonce = randomBytes(NONCE_BYTES);
    const box = nacl.secretbox(privateKeys, nonce, identity.sealingKey);
    await database
        .insertInto("mlsKeyPackages")
        .values({
            reference: await getKeyPackageReference(identity, publicPackage),
            sealedPrivateKeys: concatBytes(nonce, box),
            isLastResort: Number(isLastResort),
            expiresAt: expiresAt.getTime(),
        })
        .execute();
    return encodeMessage({ wireformat: "mls_key_package", keyPackage: publicPackage });
}

export async function findKeyPackage(
    database: Database,
    identity: MlsIdentity,
    publicPackage: KeyPackage,
): Promise<(OwnKeyPackage & { reference: string }) | undefined> {
    const reference = await getKeyPackageReference(identity, publicPackage);
    const row = await database
        .selectFrom("mlsKeyPackages")
        .select("sealedPrivateKeys")
        .where("reference", "=", reference)
        .executeTakeFirst();
    if (!row) return undefined;

    const nonce = row.sealedPrivateKeys.slice(0, NONCE_BYTES);
    const box = row.sealedPrivateKeys.slice(NONCE_BYTES);
    const privateKeys = nacl.secretbox.open(box, nonce, identity.sealingKey);
    if (!privateKeys) return undefined;
    const privatePackage = {
        initPrivateKey: privateKeys.slice(0, PRIVATE_KEY_BYTES),
        hpkePrivateKey: privateKeys.slice(PRIVATE_KEY_BYTES),
        signaturePrivateKey: identity.signaturePrivateKey,
    };
    return { privatePackage, publicPackage, reference };
}

/** A last-resort package stays, because further Welcomes can use it. */
export async function consumeKeyPackage(database: Database, reference: string): Promise<void> {
    await database
        .deleteFrom("mlsKeyPackages")
        .where("reference", "=", reference)
        .where("isLastResort", "=", 0)
        .execute();
}

export async function deleteKeyPackagesExpiredBefore(
    database: Database,
    time: number,
): Promise<void> {
    await database.deleteFrom("mlsKeyPackages").where("expiresAt", "<", time).execute();
}
