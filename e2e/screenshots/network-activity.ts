import type { Page, Request } from "@playwright/test";

import { matchesPath } from "./api-faults";

/** The client sends a failing query three times, at most 2 s apart. */
const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 2500;

export interface NetworkActivity {
    /** True while a request is pending or the client can still repeat a failed one. */
    isBusy: (ignoredPath?: RegExp) => boolean;
    /** The requests of an unloaded document report no end. */
    reset: () => void;
}

export function watchNetworkActivity(page: Page): NetworkActivity {
    const pendingRequests = new Set<Request>();
    const failuresByUrl = new Map<string, { attemptCount: number; time: number }>();

    page.on("request", (request) => {
        if (["fetch", "xhr"].includes(request.resourceType())) pendingRequests.add(request);
    });
    page.on("requestfinished", (request) => pendingRequests.delete(request));
    page.on("requestfailed", (request) => pendingRequests.delete(request));
    page.on("response", (response) => {
        if (response.status() !== 500) return;
        const attemptCount = (failuresByUrl.get(response.url())?.attemptCount ?? 0) + 1;
        failuresByUrl.set(response.url(), { attemptCount, time: Date.now() });
    });

    return {
        isBusy: (ignoredPath) =>
            [...pendingRequests].some(
                (request) => !ignoredPath || !matchesPath(request, ignoredPath),
            ) ||
            [...failuresByUrl.values()].some(
                ({ attemptCount, time }) =>
                    attemptCount < MAX_ATTEMPT_COUNT && Date.now() - time < MAX_RETRY_DELAY_MS,
            ),
        reset() {
            pendingRequests.clear();
            failuresByUrl.clear();
        },
    };
}
