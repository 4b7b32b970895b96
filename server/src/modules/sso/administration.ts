import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { AuditActor } from "../audit/index.ts";
import type {
    AuthorizationRequest,
    AuthorizationResult,
    ProviderSettings,
    SsoOptions,
    SsoState,
} from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { getMember } from "../members/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { consumeAttempt, startAttempt } from "./attempts.ts";
import { createMissingEmailError, findLinkedMember, linkIdentity } from "./identities.ts";
import { fetchIdentity } from "./openid.ts";
import { findProvider, saveProvider } from "./providers.ts";

export async function getSsoState(context: ServerContext, orgId: string): Promise<SsoState> {
    const provider = await findProvider(context, context.database, orgId);
    if (provider === undefined) {
        return { provider: null, ssoEnabled: false };
    }
    const { createsMembers, settings, ssoEnabled, testedAt } = provider;
    const { clientId, issuer } = settings;
    return {
        provider: { clientId, createsMembers, issuer, testedAt: testedAt.toISOString() },
        ssoEnabled,
    };
}

export async function startSsoTest(
    context: ServerContext,
    { orgId, userId }: Caller,
    settings: ProviderSettings,
): Promise<AuthorizationRequest> {
    const { email } = await getMember(context.database, orgId, userId);
    return startAttempt(context, { isTest: true, orgId, settings }, email);
}

/** The test passes only with the caller's own address, so the settings cannot lock them out. */
export async function completeSsoTest(
    context: ServerContext,
    caller: Caller,
    result: AuthorizationResult,
): Promise<SsoState> {
    const { orgId, userId } = caller;
    const attempt = await consumeAttempt(context, result, { isTest: true, orgId });
    const identity = await fetchIdentity(context, attempt, result);
    if (identity.email === undefined) {
        throw createMissingEmailError();
    }
    return changeSso(context, caller, async (transaction) => {
        await saveProvider(context, transaction, orgId, attempt.settings);
        const { email } = await getMember(transaction, orgId, userId);
        const linkedMember = await findLinkedMember(transaction, orgId, identity);
        if (identity.email !== email || (linkedMember && linkedMember.id !== userId)) {
            throw new ApiError("sso_test_wrong_account", `The identity is not member ${userId}`);
        }
        await linkIdentity(transaction, caller, identity);
    });
}

export function updateSso(
    context: ServerContext,
    actor: AuditActor,
    options: SsoOptions,
): Promise<SsoState> {
    const { orgId } = actor;
    return changeSso(context, actor, async (transaction) => {
        const provider = await findProvider(context, transaction, orgId);
        if (provider === undefined) {
            throw new ApiError("not_found", `Org ${orgId} has no provider that passed a test`);
        }
        const { createsMembers, ssoEnabled } = { ...provider, ...options };
        await transaction.updateTable("orgs").set({ ssoEnabled }).where("id", "=", orgId).execute();
        await transaction
            .updateTable("ssoProviders")
            .set({ createsMembers })
            .where("orgId", "=", orgId)
            .execute();
    });
}

/** The member's next sign-in links them by address again. */
export async function unlinkMember(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, actor.orgId);
        const { id } = await getMember(transaction, actor.orgId, userId);
        const { numDeletedRows } = await transaction
            .deleteFrom("ssoIdentities")
            .where("userId", "=", id)
            .executeTakeFirst();
        if (numDeletedRows > 0) {
            await appendAuditEntry(context, transaction, actor, {
                action: "member.unlink_sso",
                subjectId: id,
                targetId: id,
            });
        }
    });
}

async function changeSso(
    context: ServerContext,
    actor: AuditActor,
    applyChange: (transaction: Transaction) => Promise<void>,
): Promise<SsoState> {
    const { orgId } = actor;
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        await applyChange(transaction);
        await appendAuditEntry(context, transaction, actor, {
            action: "settings.sso",
            targetId: orgId,
        });
    });
    context.realtime.invalidateResource(getOrgRoom(orgId), "account");
    context.realtime.invalidateResource(getOrgRoom(orgId), "sso");
    return getSsoState(context, orgId);
}
