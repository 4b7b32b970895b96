import type { ServerDependencies } from "../../context.ts";

import assert from "node:assert";

import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { decryptBytes, encryptBytes, generateKey } from "../../crypto/aes-gcm.ts";
import { defineSecretCipher } from "../../crypto/service-secrets.ts";
import { transitKeySchema } from "./schemas.ts";
import { decryptWithTransit, encryptWithTransit } from "./transit.ts";

const keySourceSchema = z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("managed"), key: z.base64() }),
    transitKeySchema.extend({ kind: z.literal("transit") }),
]);

/** Where an org key is: in Kontor's database, or in the org's key service. */
export type KeySource = z.output<typeof keySourceSchema>;

export const keySourceCipher = defineSecretCipher("org-key-wrapping", keySourceSchema);

interface WrappingKey {
    orgId: string;
    source: KeySource;
}

export interface VerifiableKey extends WrappingKey {
    wrappedProbe: Buffer;
}

export function generateManagedSource(): KeySource {
    return { kind: "managed", key: generateKey().toString("base64") };
}

export async function wrapValues(
    dependencies: ServerDependencies,
    { orgId, source }: WrappingKey,
    values: Buffer[],
): Promise<Buffer[]> {
    return source.kind === "transit"
        ? encryptWithTransit(dependencies, source, values)
        : values.map((value) => encryptBytes(Buffer.from(source.key, "base64"), value, orgId));
}

export async function unwrapValues(
    dependencies: ServerDependencies,
    { orgId, source }: WrappingKey,
    values: Buffer[],
): Promise<Buffer[]> {
    return source.kind === "transit"
        ? decryptWithTransit(dependencies, source, values)
        : values.map((value) => decryptBytes(Buffer.from(source.key, "base64"), value, orgId));
}

/** Wraps the probe and a new record key, and checks that `key` can unwrap them again. */
export async function wrapInitialValues(
    dependencies: ServerDependencies,
    key: WrappingKey,
): Promise<VerifiableKey & { wrappedRecordKey: Buffer }> {
    const values = [Buffer.from(key.orgId), generateKey()];
    const [wrappedProbe, wrappedRecordKey] = await wrapValues(dependencies, key, values);
    assert(wrappedProbe && wrappedRecordKey);
    await unwrapProbe(dependencies, { ...key, wrappedProbe });
    return { ...key, wrappedProbe, wrappedRecordKey };
}

/** Transit can still wrap after a revocation, so only unwrapping a stored value verifies a key. */
export async function unwrapProbe(
    dependencies: ServerDependencies,
    key: VerifiableKey,
): Promise<void> {
    const [probe] = await unwrapValues(dependencies, key, [key.wrappedProbe]);
    if (probe?.toString() !== key.orgId) {
        throw new ApiError("key_unusable", `The probe of org ${key.orgId} has an unexpected value`);
    }
}
