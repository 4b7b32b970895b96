import type { Fetch } from "../../src/http/outbound.ts";
import type { FakeKeyService } from "./key-service.ts";

import { Router } from "express";

import { createFakeKeyService, KEY_SERVICE_ORIGIN } from "./key-service.ts";

const KEY_SERVICE_PATH = "/fake/vault";

const PATH_BY_ORIGIN = new Map([[KEY_SERVICE_ORIGIN, KEY_SERVICE_PATH]]);

export const FAKE_SERVICE_ORIGINS = [...PATH_BY_ORIGIN.keys()];

export interface FakeServices {
    fetch: Fetch;
    keyService: FakeKeyService;
    router: Router;
}

/**
 * The services that an org runs itself, mounted on the dev server's port. The database stores their
 * fixed origins and `fetch` maps those to the port, so they survive a restart on another address.
 */
export function createFakeServices(getLoopbackUrl: () => Promise<string>): FakeServices {
    const keyService = createFakeKeyService();
    return {
        keyService,
        router: Router().use(KEY_SERVICE_PATH, keyService.router),
        async fetch(url, init) {
            const path = PATH_BY_ORIGIN.get(url.origin);
            const baseUrl = path === undefined ? url.origin : (await getLoopbackUrl()) + path;
            return fetch(baseUrl + url.pathname + url.search, init);
        },
    };
}
