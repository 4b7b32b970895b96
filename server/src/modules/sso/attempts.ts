import type { ServerContext } from "../../context.ts";
import type { CompletedAttempt } from "./openid.ts";
import type { AuthorizationRequest, AuthorizationResult, ProviderSettings } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { generateToken, hashToken } from "../../crypto/tokens.ts";
import { buildAuthorizationRequest } from "./openid.ts";
import { settingsCipher } from "./providers.ts";

export const SSO_ATTEMPT_LIFETIME_MS = 10 * MINUTE_MS;

interface Attempt {
    isTest: boolean;
    orgId: string;
    settings: ProviderSettings;
}

export async function startAttempt(
    context: ServerContext,
    { isTest, orgId, settings }: Attempt,
    loginHint: string,
): Promise<AuthorizationRequest> {
    const { clock, config, database } = context;
    const values = { nonce: generateToken(), settings, state: generateToken() };
    const request = await buildAuthorizationRequest(context, values, loginHint);
    await database.deleteFrom("ssoAttempts").where("expiresAt", "<=", clock.now()).execute();
    await database
        .insertInto("ssoAttempts")
        .values({
            encryptedSettings: settingsCipher.encrypt(config, orgId, settings),
            expiresAt: addMilliseconds(clock.now(), SSO_ATTEMPT_LIFETIME_MS),
            isTest,
            nonce: values.nonce,
            orgId,
            stateHash: hashToken(values.state),
        })
        .execute();
    return request;
}

/** Consumes the callback's attempt if it matches `filter`, so a repeated callback is refused. */
export async function consumeAttempt(
    context: ServerContext,
    { callbackUrl }: AuthorizationResult,
    filter: { isTest: boolean; orgId?: string },
): Promise<CompletedAttempt & { orgId: string }> {
    const state = new URL(callbackUrl).searchParams.get("state") ?? "";
    const now = context.clock.now();
    const { encryptedSettings, expiresAt, nonce, orgId } = await context.database
        .deleteFrom("ssoAttempts")
        .where((where) => where.and({ ...filter, stateHash: hashToken(state) }))
        .where("expiresAt", ">", now)
        .returningAll()
        .executeTakeFirstOrThrow(
            () => new ApiError("sso_attempt_expired", "state is unknown, used or expired"),
        );
    const settings = settingsCipher.decrypt(context.config, orgId, encryptedSettings);
    const elapsedMs = SSO_ATTEMPT_LIFETIME_MS - (expiresAt.getTime() - now.getTime());
    return { elapsedMs, nonce, orgId, settings, state };
}
