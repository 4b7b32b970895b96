import type { ServerContext } from "../../context.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { SessionTokens } from "../sessions/index.ts";
import type { AuthorizationRequest, SsoSignIn } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { MINUTE_MS } from "../../clock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry, appendFailedSignIn, recordUnidentifiedSignIn } from "../audit/index.ts";
import { announceDirectoryChange } from "../members/index.ts";
import { discoverOrg, lockOrgAccounts } from "../orgs/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { startSession } from "../sessions/index.ts";
import { consumeAttempt, startAttempt } from "./attempts.ts";
import { resolveMember } from "./identities.ts";
import { fetchIdentity } from "./openid.ts";
import { findProvider, isSameClient } from "./providers.ts";

// A whole site can share one IP address.
const SSO_START_LIMIT: RateLimit = { name: "sso-start", maxCount: 300, windowMs: MINUTE_MS };

export async function startSsoSignIn(
    context: ServerContext,
    email: string,
    ipAddress: string | null,
): Promise<AuthorizationRequest> {
    await enforceRateLimit(context, SSO_START_LIMIT, ipAddress ?? "");
    const { orgId } = await discoverOrg(context.database, email);
    const provider = await findProvider(context, context.database, orgId);
    if (!provider?.ssoEnabled) {
        throw new ApiError("sso_disabled", `Org ${orgId} has ssoEnabled false`);
    }
    return startAttempt(context, { isTest: false, orgId, settings: provider.settings }, email);
}

export async function completeSsoSignIn(
    context: ServerContext,
    { deviceId, deviceName, deviceOwnerId, ...result }: SsoSignIn,
    ipAddress: string | null,
): Promise<SessionTokens> {
    const attempt = await consumeAttempt(context, result, { isTest: false });
    const { orgId, settings } = attempt;
    const source = { ipAddress, orgId };
    const identity = await fetchIdentity(context, attempt, result).catch(async (error: unknown) => {
        await recordUnidentifiedSignIn(context, source);
        throw error;
    });

    // A refusal is returned, not thrown, so that its audit entry commits.
    const outcome = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        const provider = await findProvider(context, transaction, orgId);
        if (!provider?.ssoEnabled || !isSameClient(provider.settings, settings)) {
            throw new ApiError("sso_attempt_expired", `Org ${orgId} has changed its SSO settings`);
        }
        const member = await resolveMember(transaction, { ...provider, id: orgId }, identity);
        if (member.refusal) {
            if (member.userId !== undefined) {
                await appendFailedSignIn(context, transaction, source, member.userId);
            }
            return member;
        }

        const { hasJoined, userId } = member;
        const actor = { ipAddress, orgId, userId };
        const device = { deviceId, deviceName, deviceOwnerId };
        const tokens = await startSession(context, transaction, { id: userId, orgId }, device);
        if (hasJoined) {
            await appendAuditEntry(context, transaction, actor, {
                action: "member.join",
                targetId: userId,
            });
        }
        await appendAuditEntry(context, transaction, actor, {
            action: "auth.sign_in_sso",
            targetId: tokens.deviceId,
        });
        return { hasJoined, refusal: undefined, tokens };
    });
    if (outcome.refusal) {
        if (outcome.userId === undefined) {
            await recordUnidentifiedSignIn(context, source);
        }
        throw outcome.refusal;
    }
    if (outcome.hasJoined) {
        announceDirectoryChange(context, orgId);
    }
    context.realtime.invalidateResource(getUserRoom(outcome.tokens.userId), "devices");
    return outcome.tokens;
}
