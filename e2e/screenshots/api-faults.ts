import type { Page, Request } from "@playwright/test";

import { EventEmitter, once } from "node:events";

/** Sets the API paths whose requests hang or fail. Requests that already hang follow the change. */
export type SetApiFault = (paths: RegExp[], state: "error" | "loading") => void;

export async function injectApiFaults(page: Page, serverUrl: string): Promise<SetApiFault> {
    const changes = new EventEmitter().setMaxListeners(0);
    let faultyPaths: RegExp[] = [];
    let isFailing = false;

    await page.route(`${serverUrl}/**`, async (route, request) => {
        while (faultyPaths.some((path) => matchesPath(request, path))) {
            if (isFailing) {
                return route.fulfill({
                    status: 500,
                    json: { code: "internal_error", message: "" },
                });
            }
            await once(changes, "change");
        }
        return route.continue();
    });

    return (paths, state) => {
        faultyPaths = paths;
        isFailing = state === "error";
        changes.emit("change");
    };
}

export function matchesPath(request: Request, path: RegExp): boolean {
    const { pathname, search } = new URL(request.url());
    return path.test(pathname) || path.test(pathname + search);
}
