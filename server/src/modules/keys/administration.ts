import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { KeySource } from "./key-source.ts";
import type { OrgKey } from "./repository.ts";
import type { OrgKeyState, TransitAccess, TransitKey } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { HOUR_MS } from "../../clock.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { createUnavailableError, findKeyFailure, verifyKey } from "./availability.ts";
import { generateManagedSource, keySourceCipher, wrapInitialValues } from "./key-source.ts";
import { getOrgKey, insertOrgKey, listOrgKeysInUse, updateOrgKey } from "./repository.ts";
import { changeOrgKeys, getOrgKeyState } from "./status.ts";
import { rotateTransitKey } from "./transit.ts";

// Each change adds a record key, which every later search covers.
const KEY_CHANGE_LIMIT: RateLimit = { name: "org-key-change", maxCount: 30, windowMs: HOUR_MS };

export async function verifyOrgKey(context: ServerContext, orgId: string): Promise<OrgKeyState> {
    const keys = await listOrgKeysInUse(context, orgId);
    await Promise.all(keys.map((key) => verifyKey(context, key)));
    return getOrgKeyState(context, orgId);
}

export function connectOrgKey(
    context: ServerContext,
    caller: Caller,
    transitKey: TransitKey,
): Promise<OrgKeyState> {
    return replaceOrgKey(context, caller, () => ({ ...transitKey, kind: "transit" }));
}

export function disconnectOrgKey(context: ServerContext, caller: Caller): Promise<OrgKeyState> {
    return replaceOrgKey(context, caller, generateManagedSource);
}

export function rotateOrgKey(context: ServerContext, caller: Caller): Promise<OrgKeyState> {
    return replaceOrgKey(context, caller, async () => {
        const { source } = await getOrgKey(context, caller.orgId);
        if (source.kind === "managed") {
            return generateManagedSource();
        }
        await rotateTransitKey(context, source);
        return source;
    });
}

/** During a rewrap, several Transit keys are in use. `access` is stored for each that accepts it. */
export async function replaceOrgKeyToken(
    context: ServerContext,
    caller: Caller,
    access: TransitAccess,
): Promise<OrgKeyState> {
    const { clock, config } = context;
    const keys = await listOrgKeysInUse(context, caller.orgId);
    const results = await Promise.all(
        keys
            .filter((key) => key.source.kind === "transit")
            .map((key) => ({ ...key, source: { ...key.source, ...access } }))
            .map(async (key) => ({ failure: await findKeyFailure(context, key), key })),
    );
    const verifiedKeys = results.flatMap(({ failure, key }) => (failure ? [] : key));
    if (verifiedKeys.length === 0) {
        throw results[0]?.failure ?? new ApiError("not_found", "The org has no Transit key");
    }
    return applyAuditedChange(context, caller, async (transaction) => {
        for (const key of verifiedKeys) {
            await updateOrgKey(transaction, key, {
                encryptedSource: keySourceCipher.encrypt(config, key.orgId, key.source),
                failureCode: null,
                verifiedAt: clock.now(),
            });
        }
    });
}

async function replaceOrgKey(
    context: ServerContext,
    caller: Caller,
    createSource: () => KeySource | Promise<KeySource>,
): Promise<OrgKeyState> {
    const { orgId } = caller;
    await enforceRateLimit(context, KEY_CHANGE_LIMIT, orgId);
    // Only the keys in use can unwrap what the new key is to wrap.
    if ((await verifyOrgKey(context, orgId)).byokStatus === "unreachable") {
        throw createUnavailableError();
    }
    const key = await wrapInitialValues(context, { orgId, source: await createSource() });
    return applyAuditedChange(context, caller, (transaction, currentKey) =>
        insertOrgKey(context, transaction, { ...key, version: currentKey.version + 1 }),
    );
}

async function applyAuditedChange(
    context: ServerContext,
    caller: Caller,
    applyChange: (transaction: Transaction, currentKey: OrgKey) => Promise<void>,
): Promise<OrgKeyState> {
    await changeOrgKeys(context, caller.orgId, async (transaction, currentKey) => {
        await applyChange(transaction, currentKey);
        await appendAuditEntry(context, transaction, caller, {
            action: "settings.byok",
            targetId: caller.orgId,
        });
    });
    return getOrgKeyState(context, caller.orgId);
}
