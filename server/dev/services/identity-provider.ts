import type { RequestHandler } from "express";
import type { KeyObject } from "node:crypto";

import type { ProviderSettings } from "../../src/modules/sso/schemas.ts";

import { generateKeyPairSync } from "node:crypto";

export const PROVIDER_PASSWORD = "kontor-dev-password";

export const REDIRECT_URI = "kontor://sso-callback";

export const PROVIDER_SETTINGS: ProviderSettings = {
    issuer: "http://login.example",
    clientId: "kontor",
    clientSecret: "kontor-dev-secret",
};

export interface ProviderState {
    /** Replaces claims of the account that signs in with that address. */
    claimsByLogin: Map<string, object>;
    signingKey: KeyObject;
}

export interface FakeIdentityProvider extends ProviderState {
    handleRequest: RequestHandler;
}

/** `getBrowserUrl` returns the address at which a browser reaches `handleRequest`. */
export function createFakeIdentityProvider(
    getBrowserUrl: () => Promise<string>,
): FakeIdentityProvider {
    const state: ProviderState = {
        claimsByLogin: new Map(),
        signingKey: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey,
    };
    let routerPromise: Promise<RequestHandler> | undefined;

    // oidc-provider is slow to load, and most test servers never use it.
    async function loadRouter(): Promise<RequestHandler> {
        const { createProviderRouter } = await import("./provider-router.ts");
        return createProviderRouter(state, await getBrowserUrl());
    }

    return {
        ...state,
        async handleRequest(request, response, next) {
            const router = await (routerPromise ??= loadRouter());
            await router(request, response, next);
        },
    };
}
