import type { Browser, Page } from "@playwright/test";

import type { Step } from "./screen";

import { expect } from "@playwright/test";

import { watchBrowserFailures } from "../support/browser-failures";
import { installAxe } from "./accessibility";
import { watchNetworkActivity } from "./network-activity";
import { getTextPattern, type Language, LOCALES } from "./translations";

export const SEEDED_PASSWORD = "kontor-dev-password";
const IDLE_MS = 200;
/** Above the debounce of a search field. */
const IDLE_AFTER_TYPING_MS = 450;

export interface Device {
    /** Console errors, uncaught exceptions and foreign requests. */
    failures: string[];
    /** Starts or restarts the app. */
    launchApp: (path?: string) => Promise<void>;
    /** Replaces the navigation state without reloading the app. */
    openPath: (path: string) => Promise<void>;
    page: Page;
    runSteps: (steps?: Step[]) => Promise<void>;
    serverUrl: string;
    signIn: (email: string) => Promise<void>;
    /** `keyOrText` is a translation key with its namespace, or text from the seed. */
    waitForText: (keyOrText: string) => Promise<void>;
    /** With `hangingPath`, waits only for the other requests. */
    waitUntilLoaded: (hangingPath?: RegExp) => Promise<void>;
}

export async function createDevice(
    browser: Browser,
    serverUrl: string,
    language: Language,
): Promise<Device> {
    const page = await createPage(browser, serverUrl, language);
    const failures: string[] = [];
    watchBrowserFailures(page.context(), serverUrl, (failure) => failures.push(failure));
    const network = watchNetworkActivity(page);
    const loadingIndicators = page
        .getByRole("progressbar", { name: getTextPattern(language, "common:loading") })
        .or(page.getByText(getTextPattern(language, "calls:phase.connecting")));
    let minIdleMs = IDLE_MS;

    function resolveText(keyOrText: string): RegExp | string {
        return /^\w+:\S+$/.test(keyOrText) ? getTextPattern(language, keyOrText) : keyOrText;
    }

    async function runStep(step: Step): Promise<void> {
        if (typeof step === "function") {
            await step(device);
            return;
        }
        const [role, keyOrText, text] = step;
        const control = page.getByRole(role, { name: resolveText(keyOrText) }).first();
        await (text === undefined ? control.click() : control.fill(text));
        if (text !== undefined) minIdleMs = IDLE_AFTER_TYPING_MS;
    }

    const device: Device = {
        failures,
        async launchApp(path = "/") {
            await page.goto(new URL(path, process.env.E2E_PREVIEW_URL).href);
            network.reset();
            await installAxe(page);
            await page.getByRole("main").getByRole("button").first().waitFor();
        },
        async openPath(path) {
            await page.evaluate((url) => {
                history.replaceState(null, "", url);
                dispatchEvent(new PopStateEvent("popstate"));
                return new Promise(requestAnimationFrame);
            }, path);
        },
        page,
        async runSteps(steps = []) {
            for (const step of steps) await runStep(step);
        },
        serverUrl,
        async signIn(email) {
            await device.runSteps([
                ["textbox", "auth:email.label", email],
                ["button", "auth:continue"],
                ["textbox", "auth:password.label", SEEDED_PASSWORD],
                ["button", "auth:signIn"],
            ]);
            await page.getByRole("tablist").waitFor();
        },
        waitForText: (keyOrText) =>
            page.getByText(resolveText(keyOrText)).filter({ visible: true }).first().waitFor(),
        async waitUntilLoaded(hangingPath) {
            let lastBusyTime = Date.now();
            async function getIdleMs(): Promise<number> {
                const isBusy =
                    network.isBusy(hangingPath) ||
                    (!hangingPath && (await loadingIndicators.count()) > 0);
                if (isBusy) lastBusyTime = Date.now();
                return Date.now() - lastBusyTime;
            }
            await expect
                .poll(getIdleMs, { intervals: [100], message: "the screen finishes loading" })
                .toBeGreaterThan(minIdleMs);
            minIdleMs = IDLE_MS;
        },
    };
    return device;
}

async function createPage(browser: Browser, serverUrl: string, language: Language): Promise<Page> {
    const context = await browser.newContext({
        locale: LOCALES[language],
        permissions: ["camera", "clipboard-read", "clipboard-write", "microphone"],
        reducedMotion: "reduce",
    });
    await context.addInitScript((url) => {
        if (window !== top || !location.host || sessionStorage.length > 0) return;
        const state = { isNotificationPromptAnswered: true, theme: "system" };
        sessionStorage.setItem("preferences:appearance", JSON.stringify({ state, version: 0 }));
        sessionStorage.setItem("preview:server-url", url);
    }, serverUrl);
    return context.newPage();
}
