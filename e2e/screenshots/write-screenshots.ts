// `npm run screenshots`: writes screenshots/<theme>-<width>-<language>/<screen>.<state>.png.
import type { Page } from "@playwright/test";

import { getTestServerUrl } from "@kontor/testing/server";
import { expect, test } from "@playwright/test";

import { setAirplaneMode } from "../support/actions";
import { watchBrowserFailures } from "../support/browser-failures";
import { findAxeViolations } from "./accessibility";
import { injectApiFaults } from "./api-faults";
import { createDevice } from "./device";
import { hasState, type Screen, type State, STATES } from "./screen";
import { screens } from "./screens";
import { LOCALES } from "./translations";

const THEMES = ["dark", "light"] as const;
const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
];
const SEEDED_ADMIN_EMAIL = "anna.lindqvist@klinikum.example";
const EMPTY_ORG_ADMIN_EMAIL = "nora.jansen@stadtwerke.example";
// A screen has settled after an idle time above the search debounce, or above the last retry delay.
const DEBOUNCE_IDLE_MS = 450;
const RETRY_IDLE_MS = 3500;

const screenFilter = new RegExp(process.env.SCREENS ?? "");
const variantFilter = new RegExp(process.env.VARIANTS ?? "");

interface Variant {
    name: string;
    theme: (typeof THEMES)[number];
    viewport: (typeof VIEWPORTS)[number];
}

for (const state of STATES) {
    const selectedScreens = screens.filter(
        (screen) => hasState(screen, state) && screenFilter.test(`${screen.name}.${state}`),
    );
    test.describe(state, () => {
        // The languages run in sequence, because a member can be in a call on one device only.
        test.describe.configure({ mode: "default" });
        for (const [language, locale] of Object.entries(LOCALES)) {
            const variants = listVariants(language).filter(({ name }) => variantFilter.test(name));
            if (variants.length === 0 || selectedScreens.length === 0) continue;

            test.describe(() => {
                test.use({ locale });
                test(language, ({ page }) =>
                    visitScreens(page, selectedScreens, state, language, variants),
                );
            });
        }
    });
}

function listVariants(language: string): Variant[] {
    return VIEWPORTS.flatMap((viewport) =>
        THEMES.map((theme) => ({
            name: [theme, viewport.width, language].join("-"),
            theme,
            viewport,
        })),
    );
}

async function visitScreens(
    page: Page,
    selectedScreens: Screen[],
    state: State,
    language: string,
    variants: Variant[],
): Promise<void> {
    const device = createDevice(page, language);
    const failures: string[] = [];
    watchBrowserFailures(page.context(), getTestServerUrl(), (failure) => {
        const isInjected = state === "error" && failure.includes("status of 500");
        if (!isInjected) failures.push(failure);
    });
    const setFaultyPaths =
        state === "loading" || state === "error"
            ? await injectApiFaults(page, getTestServerUrl(), state)
            : undefined;

    async function visitScreen(screen: Screen, name: string): Promise<void> {
        if (setFaultyPaths) {
            setFaultyPaths(listApiPaths(screens.indexOf(screen)));
            // A restart discards the errors and retry delays of earlier requests.
            await device.launchApp(screen.path);
        } else {
            await device.openPath(screen.path);
        }
        await device.runSteps(screen.steps);
        if (state === "loading") await page.getByRole("progressbar").first().waitFor();
        else await device.waitUntilLoaded(state === "error" ? RETRY_IDLE_MS : DEBOUNCE_IDLE_MS);
        if (state === "offline") await setAirplaneMode(page, true);
        for (const variant of variants) await captureVariant(page, name, variant);
        if (state === "offline") await setAirplaneMode(page, false);
        // Closes an open sheet or dialog.
        await page.keyboard.press("Escape");
        await device.runSteps(screen.cleanupSteps);
    }

    setFaultyPaths?.(listApiPaths(0));
    await presetPreferences(page);
    await device.launchApp("/");
    if (state !== "signed-out") {
        await device.signIn(state === "empty" ? EMPTY_ORG_ADMIN_EMAIL : SEEDED_ADMIN_EMAIL);
    }
    for (const screen of selectedScreens) {
        const name = `${screen.name}.${state}`;
        try {
            await visitScreen(screen, name);
        } catch (error) {
            expect.soft(error, name).toBeUndefined();
            await device.launchApp("/");
        }
        expect.soft(failures.splice(0), `browser failures in ${name}`).toEqual([]);
    }
}

/** A path stays faulty until its screen was visited, so that no cached response hides the state. */
function listApiPaths(startIndex: number): RegExp[] {
    return screens.slice(startIndex).flatMap(({ apiPath }) => apiPath ?? []);
}

async function presetPreferences(page: Page): Promise<void> {
    await page.addInitScript(() => {
        if (window !== top) return;
        const state = { isNotificationPromptAnswered: true, theme: "system" };
        sessionStorage.setItem("preferences:appearance", JSON.stringify({ state, version: 0 }));
    });
}

async function captureVariant(page: Page, name: string, variant: Variant): Promise<void> {
    const path = `screenshots/${variant.name}/${name}.png`;
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.theme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect.soft(await findAxeViolations(page), `axe findings in ${path}`).toEqual([]);
    await page.screenshot({ path });
}
