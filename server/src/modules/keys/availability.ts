import type { ServerContext } from "../../context.ts";
import type { OrgKey } from "./repository.ts";

import { ApiError } from "../../api/api-error.ts";
import { unwrapProbe, unwrapValues, wrapValues } from "./key-source.ts";
import { updateOrgKey } from "./repository.ts";
import { changeOrgKeys } from "./status.ts";

export function createUnavailableError(): ApiError {
    return new ApiError("org_key_unavailable", "Organisation key unavailable");
}

export function isOrgKeyUnavailable(error: unknown): boolean {
    return error instanceof ApiError && error.code === "org_key_unavailable";
}

export function wrapKeys(
    context: ServerContext,
    orgKey: OrgKey,
    keys: Buffer[],
): Promise<Buffer[]> {
    return runWithCircuitBreaker(context, orgKey, async () => {
        await unwrapProbe(context, orgKey);
        return wrapValues(context, orgKey, keys);
    });
}

export function unwrapKeys(
    context: ServerContext,
    orgKey: OrgKey,
    rows: { wrappedKey: Buffer }[],
): Promise<Buffer[]> {
    const wrappedKeys = rows.map((row) => row.wrappedKey);
    return runWithCircuitBreaker(context, orgKey, () => unwrapValues(context, orgKey, wrappedKeys));
}

/** Checks that `orgKey` unwraps and wraps, stores the result, and returns whether it passed. */
export async function verifyKey(context: ServerContext, orgKey: OrgKey): Promise<boolean> {
    const failure = await findKeyFailure(context, orgKey);
    await recordVerification(context, orgKey, failure);
    return failure === null;
}

export async function findKeyFailure(
    context: ServerContext,
    orgKey: OrgKey,
): Promise<ApiError | null> {
    try {
        await unwrapProbe(context, orgKey);
        await wrapValues(context, orgKey, [Buffer.from(orgKey.orgId)]);
        return null;
    } catch (error) {
        if (error instanceof ApiError) {
            return error;
        }
        throw error;
    }
}

/** After a failure, every process refuses without a request until a verification passes. */
async function runWithCircuitBreaker<Result>(
    context: ServerContext,
    orgKey: OrgKey,
    operation: () => Promise<Result>,
): Promise<Result> {
    if (orgKey.failureCode !== null) {
        throw createUnavailableError();
    }
    try {
        return await operation();
    } catch (error) {
        if (error instanceof ApiError && error.code === "key_service_timeout") {
            await recordVerification(context, orgKey, error);
        } else if (await verifyKey(context, orgKey)) {
            // One damaged row or dropped connection must not stop the whole org.
            const message = `Org key version ${orgKey.version} is usable, but an operation failed`;
            throw new Error(message, { cause: error });
        }
        throw createUnavailableError();
    }
}

async function recordVerification(
    context: ServerContext,
    orgKey: OrgKey,
    failure: ApiError | null,
): Promise<void> {
    const { orgId } = orgKey;
    const values = failure
        ? { failureCode: failure.code }
        : { failureCode: null, verifiedAt: context.clock.now() };
    if (values.failureCode !== orgKey.failureCode) {
        const message = failure ? "An org key is unreachable" : "An org key is reachable again";
        context.logger.warn({ orgId, reason: failure?.message }, message);
        await changeOrgKeys(context, orgId, (transaction) =>
            updateOrgKey(transaction, orgKey, values),
        );
    } else if (failure === null) {
        await updateOrgKey(context.database, orgKey, { verifiedAt: values.verifiedAt });
    }
}
