import type { ServerDependencies } from "../../context.ts";
import type { AuthorizationRequest, AuthorizationResult, ProviderSettings } from "./schemas.ts";

import assert from "node:assert";

import * as openid from "openid-client";
import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { emailSchema } from "../../api/schemas.ts";
import { fetchOutbound } from "../../http/outbound.ts";
import { displayNameSchema } from "../members/index.ts";

const PROVIDER_TIMEOUT_MS = 8000;

/** Glewlwyd refuses 0, and counts the time that a member spends on its consent page. */
const MAX_LOGIN_AGE_SECONDS = 30;

// Providers that take addresses from a staff directory omit email_verified.
const emailClaimsSchema = z.object({
    email: emailSchema,
    email_verified: z.literal([true, "true"]).optional(),
});

export interface ProviderIdentity {
    displayName: string | undefined;
    /** Undefined if the provider sent no address, or marked it as unverified. */
    email: string | undefined;
    issuer: string;
    subject: string;
}

interface AttemptValues {
    nonce: string;
    settings: ProviderSettings;
    state: string;
}

export interface CompletedAttempt extends AttemptValues {
    /** The time between the authorization request and its callback. */
    elapsedMs: number;
}

export async function buildAuthorizationRequest(
    dependencies: ServerDependencies,
    { nonce, settings, state }: AttemptValues,
    loginHint: string,
): Promise<AuthorizationRequest> {
    try {
        const url = openid.buildAuthorizationUrl(await discoverProvider(dependencies, settings), {
            login_hint: loginHint,
            nonce,
            // The provider's browser session outlives a sign-out, and phones are shared.
            max_age: String(MAX_LOGIN_AGE_SECONDS),
            prompt: "login",
            scope: "openid email profile",
        });
        return {
            authorizationEndpoint: url.origin + url.pathname,
            clientId: settings.clientId,
            parameters: Object.fromEntries(url.searchParams),
            state,
        };
    } catch (error) {
        throw convertProviderError(dependencies, error, "sso_provider_unreachable");
    }
}

/** Redeems the code, and checks state, nonce, issuer, audience, expiry, signature and auth_time. */
export async function fetchIdentity(
    dependencies: ServerDependencies,
    { elapsedMs, nonce, settings, state }: CompletedAttempt,
    { callbackUrl, codeVerifier }: AuthorizationResult,
): Promise<ProviderIdentity> {
    try {
        const provider = await discoverProvider(dependencies, settings);
        const tokens = await openid.authorizationCodeGrant(provider, new URL(callbackUrl), {
            expectedNonce: nonce,
            expectedState: state,
            pkceCodeVerifier: codeVerifier,
        });
        const idToken = tokens.claims();
        assert(idToken);
        assertRecentLogin(idToken, elapsedMs);
        const claims =
            idToken.email === undefined
                ? await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub)
                : idToken;
        return {
            displayName: displayNameSchema.safeParse(claims.name).data,
            email: emailClaimsSchema.safeParse(claims).data?.email,
            issuer: idToken.iss,
            subject: idToken.sub,
        };
    } catch (error) {
        throw convertProviderError(dependencies, error, "sso_failed");
    }
}

/** The library's `maxAge` would refuse a provider that omits auth_time, or sends 0 like Glewlwyd. */
function assertRecentLogin({ auth_time: authTime, iat }: openid.IDToken, elapsedMs: number): void {
    if (authTime && iat - authTime > MAX_LOGIN_AGE_SECONDS + elapsedMs / 1000) {
        throw new Error(`auth_time ${authTime} precedes the attempt that ended at iat ${iat}`);
    }
}

function discoverProvider(
    dependencies: ServerDependencies,
    { clientId, clientSecret, issuer }: ProviderSettings,
): Promise<openid.Configuration> {
    const execute = [openid.enableNonRepudiationChecks];
    if (issuer.startsWith("http:")) {
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- The tag only discourages HTTP, which the operator must allow per origin.
        execute.push(openid.allowInsecureRequests);
    }
    // Given the address of the discovery document, the library would not compare the issuer.
    const issuerUrl = new URL(issuer.replace(/\/\.well-known\/.*/, ""));
    return openid.discovery(issuerUrl, clientId, clientSecret, undefined, {
        execute,
        [openid.customFetch]: (url, request) => sendRequest(dependencies, url, request),
    });
}

async function sendRequest(
    dependencies: ServerDependencies,
    url: string,
    request: openid.CustomFetchOptions,
): Promise<Response> {
    const body = z.instanceof(URLSearchParams).nullish().parse(request.body);
    try {
        return await fetchOutbound(dependencies, url, {
            ...request,
            body,
            timeoutMs: PROVIDER_TIMEOUT_MS,
        });
    } catch (error) {
        throw convertProviderError(dependencies, error, "sso_provider_unreachable");
    }
}

function convertProviderError(
    { logger }: ServerDependencies,
    error: unknown,
    defaultCode: "sso_failed" | "sso_provider_unreachable",
): ApiError {
    const errors = listErrorChain(error);
    const apiError = errors.find((cause) => cause instanceof ApiError);
    if (apiError) {
        return apiError;
    }
    const oauthCode = z.object({ error: z.string() }).safeParse(error).data?.error;
    if (oauthCode === "access_denied") {
        return new ApiError("sso_denied", "The provider answered access_denied");
    }
    // The errors' other properties hold codes, tokens and claims.
    const reason = [...errors.map((cause) => cause.message), oauthCode].filter(Boolean).join(": ");
    logger.warn({ reason }, "An exchange with an identity provider failed");
    const isClientRejected =
        error instanceof openid.WWWAuthenticateChallengeError ||
        oauthCode === "invalid_client" ||
        oauthCode === "unauthorized_client";
    return new ApiError(
        isClientRejected ? "sso_client_rejected" : defaultCode,
        "The exchange with the identity provider failed",
    );
}

function listErrorChain(error: unknown): Error[] {
    return error instanceof Error ? [error, ...listErrorChain(error.cause)] : [];
}
