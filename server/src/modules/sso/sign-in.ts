import type { ServerContext } from "../../context.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { SessionTokens } from "../sessions/index.ts";
import type { AuthorizationRequest, SsoSignIn } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { MINUTE_MS } from "../../clock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { announceDirectoryChange } from "../members/index.ts";
import { discoverOrg, lockOrgAccounts } from "../orgs/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { startSession } from "../sessions/index.ts";
import { completeAttempt, startAttempt } from "./attempts.ts";
import { resolveMember } from "./identities.ts";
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
    const { identity, orgId, settings } = await completeAttempt(context, result, { isTest: false });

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
                const anonymousActor = { ipAddress, orgId, userId: null };
                await appendAuditEntry(context, transaction, anonymousActor, {
                    action: "auth.sign_in_failed",
                    subjectId: member.userId,
                    targetId: member.userId,
                });
            }
            return member.refusal;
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
        return { hasJoined, tokens };
    });
    if (outcome instanceof ApiError) {
        throw outcome;
    }
    if (outcome.hasJoined) {
        announceDirectoryChange(context, orgId);
    }
    context.realtime.invalidateResource(getUserRoom(outcome.tokens.userId), "devices");
    return outcome.tokens;
}
