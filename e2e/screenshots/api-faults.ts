import type { Page } from "@playwright/test";

import { EventEmitter, once } from "node:events";

/** Returns a function that sets the API paths whose GET requests hang or fail. */
export async function injectApiFaults(
    page: Page,
    serverUrl: string,
    state: "error" | "loading",
): Promise<(paths: RegExp[]) => void> {
    const changes = new EventEmitter().setMaxListeners(0);
    let faultyPaths: RegExp[] = [];

    await page.route(`${serverUrl}/**`, async (route, request) => {
        const { pathname } = new URL(request.url());
        while (request.method() === "GET" && faultyPaths.some((path) => path.test(pathname))) {
            if (state === "error") {
                return route.fulfill({
                    status: 500,
                    json: { code: "internal_error", message: "" },
                });
            }
            await once(changes, "change");
        }
        return route.continue();
    });

    return (paths) => {
        faultyPaths = paths;
        changes.emit("change");
    };
}
