import type { Fetch } from "../../src/http/outbound.ts";
import type { FakeIdentityProvider } from "./identity-provider.ts";
import type { FakeKeyService } from "./key-service.ts";

import { Router } from "express";

import { createFakeIdentityProvider, PROVIDER_SETTINGS } from "./identity-provider.ts";
import { createFakeKeyService, KEY_SERVICE_ORIGIN } from "./key-service.ts";

const IDENTITY_PROVIDER_PATH = "/fake/identity";
const KEY_SERVICE_PATH = "/fake/vault";

const PATH_BY_ORIGIN = new Map([
    [PROVIDER_SETTINGS.issuer, IDENTITY_PROVIDER_PATH],
    [KEY_SERVICE_ORIGIN, KEY_SERVICE_PATH],
]);

export const FAKE_SERVICE_ORIGINS = [...PATH_BY_ORIGIN.keys()];

export interface FakeServices {
    fetch: Fetch;
    identityProvider: FakeIdentityProvider;
    keyService: FakeKeyService;
    router: Router;
}

/**
 * The services that an org runs itself, mounted on the dev server's port. The database stores their
 * fixed origins and `fetch` maps those to the port, so they survive a restart on another address.
 */
export function createFakeServices(
    getLoopbackUrl: () => Promise<string>,
    publicUrl: string | undefined,
): FakeServices {
    const identityProvider = createFakeIdentityProvider(
        async () => (publicUrl ?? (await getLoopbackUrl())) + IDENTITY_PROVIDER_PATH,
    );
    const keyService = createFakeKeyService();
    return {
        identityProvider,
        keyService,
        router: Router()
            .use(IDENTITY_PROVIDER_PATH, identityProvider.handleRequest)
            .use(KEY_SERVICE_PATH, keyService.router),
        async fetch(url, init) {
            const path = PATH_BY_ORIGIN.get(url.origin);
            const baseUrl = path === undefined ? url.origin : (await getLoopbackUrl()) + path;
            return fetch(baseUrl + url.pathname + url.search, init);
        },
    };
}
