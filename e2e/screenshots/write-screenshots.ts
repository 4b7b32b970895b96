// `npm run screenshots`: writes screenshots/<theme>-<width>-<language>/<screen>.<state>.png.
import type { AcquireDevice, PooledDevice } from "./device-pool";
import type { State } from "./screen";

import { test as baseTest, expect } from "@playwright/test";

import { setAirplaneMode } from "../support/actions";
import { createDevicePool } from "./device-pool";
import { getWorkerServerUrl } from "./global-setup";
import { screens } from "./screens";
import { LANGUAGES } from "./translations";
import { applyVariant, captureVariant, listVariants, type Variant } from "./variants";
import { listVisits, type Visit } from "./visits";

const screenFilter = new RegExp(process.env.SCREENS ?? "");
const variantFilter = new RegExp(process.env.VARIANTS ?? "");

const test = baseTest.extend<object, { acquireDevice: AcquireDevice }>({
    acquireDevice: [
        ({ browser }, use, { parallelIndex }) =>
            use(createDevicePool(browser, getWorkerServerUrl(parallelIndex))),
        { scope: "worker" },
    ],
});

for (const language of LANGUAGES) {
    const variants = listVariants(language).filter(({ name }) => variantFilter.test(name));
    const [firstVariant] = variants;
    if (!firstVariant) continue;

    for (const visit of listVisits(screens, screenFilter)) {
        test(`${language} ${visit.screen.name}: ${visit.states.join(", ")}`, async ({
            acquireDevice,
        }) => {
            const device = await acquireDevice(visit, language);
            await applyVariant(device.page, firstVariant);
            await visitScreen(device, visit, variants);
        });
    }
}

async function visitScreen(device: PooledDevice, visit: Visit, variants: Variant[]): Promise<void> {
    const { hasFaults, screen, states } = visit;
    await device.openScreen(visit);
    await device.runSteps(screen.steps);
    for (const state of states) {
        await enterState(device, visit, state);
        for (const variant of variants) {
            await captureVariant(device.page, `${screen.name}.${state}`, variant);
        }
    }
    if (states.includes("offline")) await setAirplaneMode(device.page, false);
    // Closes an open sheet or dialog.
    await device.page.keyboard.press("Escape");
    await device.runSteps(screen.cleanupSteps);

    const unexpectedFailures = device.failures
        .splice(0)
        .filter((failure) => !(hasFaults && failure.includes("status of 500")))
        .filter((failure) => !screen.expectedFailure?.test(failure));
    expect(unexpectedFailures, "browser failures").toEqual([]);
}

async function enterState(device: PooledDevice, { screen }: Visit, state: State): Promise<void> {
    if (state === "loading") {
        await device.waitUntilLoaded(screen.apiPath);
        await expect(device.page.getByRole("progressbar").first()).toBeVisible();
        return;
    }
    if (state === "error" && screen.apiPath) device.setApiFault?.([screen.apiPath], "error");
    await device.waitUntilLoaded();
    if (state === "offline") await setAirplaneMode(device.page, true);
}
