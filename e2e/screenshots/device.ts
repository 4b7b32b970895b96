import type { Page, Request } from "@playwright/test";

import type { Step } from "./screen";

import { getTestServerUrl } from "@kontor/testing/server";
import { expect } from "@playwright/test";

import { installAxe } from "./accessibility";
import { getTextPattern } from "./translations";

export interface Device {
    /** Starts or restarts the app. */
    launchApp: (path: string) => Promise<void>;
    /** Replaces the navigation state without reloading the app. */
    openPath: (path: string) => Promise<void>;
    runSteps: (steps?: Step[]) => Promise<void>;
    signIn: (email: string) => Promise<void>;
    waitUntilLoaded: (minIdleMs: number) => Promise<void>;
}

export function createDevice(page: Page, language: string): Device {
    const pendingRequests = new Set<Request>();
    page.on("request", (request) => {
        if (["fetch", "xhr"].includes(request.resourceType())) pendingRequests.add(request);
    });
    page.on("requestfinished", (request) => pendingRequests.delete(request));
    page.on("requestfailed", (request) => pendingRequests.delete(request));
    const loadingIndicators = page
        .getByRole("progressbar", {
            name: getTextPattern(language, "common:loading"),
        })
        .or(page.getByText(getTextPattern(language, "calls:phase.connecting")));

    async function openPath(path: string): Promise<void> {
        await page.evaluate((url) => {
            history.replaceState(null, "", url);
            dispatchEvent(new PopStateEvent("popstate"));
            return new Promise(requestAnimationFrame);
        }, path);
    }

    async function runSteps(steps: Step[] = []): Promise<void> {
        for (const [role, keyOrText, text] of steps) {
            const isKey = /^\w+:\S+$/.test(keyOrText);
            const name = isKey ? getTextPattern(language, keyOrText) : keyOrText;
            const control = page.getByRole(role, { name }).first();
            await (text === undefined ? control.click() : control.fill(text));
        }
    }

    return {
        async launchApp(path) {
            const url = new URL(path, process.env.E2E_PREVIEW_URL);
            url.searchParams.set("server", getTestServerUrl());
            await page.goto(url.href);
            // The requests of an unloaded document report no end.
            pendingRequests.clear();
            await installAxe(page);
            await page.getByRole("main").getByRole("button").first().waitFor();
        },
        openPath,
        runSteps,
        async signIn(email) {
            await runSteps([
                ["textbox", "auth:email.label", email],
                ["button", "auth:continue"],
                ["textbox", "auth:password.label", "kontor-dev-password"],
                ["button", "auth:signIn"],
            ]);
            await page.getByRole("tablist").waitFor();
        },
        async waitUntilLoaded(minIdleMs) {
            let lastBusyTime = Date.now();
            async function getIdleMs(): Promise<number> {
                if ((await loadingIndicators.count()) + pendingRequests.size > 0) {
                    lastBusyTime = Date.now();
                }
                return Date.now() - lastBusyTime;
            }
            await expect
                .poll(getIdleMs, { intervals: [150], message: "the screen finishes loading" })
                .toBeGreaterThan(minIdleMs);
        },
    };
}
