import type { Browser } from "@playwright/test";

import type { Device } from "./device";
import type { Language } from "./translations";
import type { Visit } from "./visits";

import { injectApiFaults, type SetApiFault } from "./api-faults";
import { createDevice } from "./device";
import { screens } from "./screens";

export interface PooledDevice extends Device {
    /** Opens `path` with the API faults of `visit`, if it has any, in the state `loading`. */
    openScreen: (visit: Visit) => Promise<void>;
    setApiFault?: SetApiFault;
}

export type AcquireDevice = (visit: Visit, language: Language) => Promise<PooledDevice>;

/** Keeps the latest device open, so that consecutive visits by one member share a sign-in. */
export function createDevicePool(browser: Browser, serverUrl: string): AcquireDevice {
    let current: { device: PooledDevice; key: string } | undefined;

    return async ({ email, hasFaults, screen }, language) => {
        const key = [language, email, hasFaults, screen.isIsolated && screen.name].join();
        if (current?.key !== key) {
            await current?.device.page.context().close();
            const device = await createDevice(browser, serverUrl, language);
            const prepareDevice = hasFaults ? prepareFaultyDevice : prepareHealthyDevice;
            current = { device: await prepareDevice(device, email), key };
        }
        return current.device;
    };
}

async function prepareHealthyDevice(device: Device, email?: string): Promise<PooledDevice> {
    await device.launchApp();
    if (email) await device.signIn(email);
    await device.waitUntilLoaded();
    return { ...device, openScreen: ({ screen }) => device.openPath(screen.path) };
}

/** Each visit restarts from the storage of the sign-in, so no cached response hides a state. */
async function prepareFaultyDevice(device: Device, email?: string): Promise<PooledDevice> {
    const { page, serverUrl } = device;
    const setApiFault = await injectApiFaults(page, serverUrl);
    if (email) {
        const memberScreens = screens.filter(({ states }) => !states?.includes("signed-out"));
        setApiFault(
            memberScreens.flatMap(({ apiPath }) => apiPath ?? []),
            "loading",
        );
        await device.launchApp();
        await device.signIn(email);
    }
    const initialStorage = await page.context().storageState({ indexedDB: true });

    async function openScreen({ screen: { apiPath, path } }: Visit): Promise<void> {
        await page.goto("about:blank");
        await page.context().setStorageState(initialStorage);
        setApiFault(apiPath ? [apiPath] : [], "loading");
        await device.launchApp(path);
    }

    return { ...device, openScreen, setApiFault };
}
