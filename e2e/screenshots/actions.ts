// Steps and helpers for the screens that pressing controls cannot reach.
import type { Api } from "@kontor/client/api";

import type { Device } from "./device";
import type { Action } from "./screen";

import { createPublicApi, createSessionApi } from "@kontor/client/api";

import { setPanelSwitch } from "../support/actions";
import { SEEDED_PASSWORD } from "./device";

/** Signs a seeded member in without a browser, as a second party. */
export async function signInApi({ serverUrl }: Device, email: string): Promise<Api> {
    const { data: tokens } = await createPublicApi(serverUrl).signIn({
        deviceName: "Pixel 9",
        email,
        password: SEEDED_PASSWORD,
    });
    return createSessionApi(serverUrl, {
        getAccessToken: () => tokens.accessToken,
        getRenewalTime: () => Infinity,
        refresh: () => Promise.reject(new Error(`The access token of ${email} has expired`)),
        reportErrorCode: () => undefined,
    });
}

/** Opens an invitation or call link. `url` contains PUBLIC_URL, which a test server lacks. */
export function openAppLink(device: Device, url: string): Promise<void> {
    const { hash, pathname } = new URL(url);
    const query = new URLSearchParams({ server: device.serverUrl, token: hash.slice(1) });
    return device.openPath(`${pathname}?${query.toString()}`);
}

/** Rewrites later JSON responses from `pathname`. The screen must be `isIsolated`. */
export function patchResponses<Body>(
    pathname: RegExp,
    patch: (body: Body) => Record<keyof Body, unknown>,
): Action {
    return ({ page, serverUrl }) =>
        page.route(
            (url) => url.origin === serverUrl && pathname.test(url.pathname),
            async (route) => {
                const response = await route.fetch();
                const hasBody = response.status() !== 204;
                const json = hasBody ? patch((await response.json()) as Body) : undefined;
                await route.fulfill({ json, response });
            },
        );
}

/** The new connection fetches all server data again. */
export const restartApp: Action = (device) => device.launchApp();

/** Sets a switch of the preview controls, by its label. */
export function setPreviewSwitch(label: string, isEnabled: boolean): Action {
    return ({ page }) => setPanelSwitch(page, label, isEnabled);
}

export function longPress(text: string): Action {
    return ({ page }) =>
        page.getByText(text).filter({ visible: true }).first().click({ delay: 700 });
}

export function waitForText(keyOrText: string): Action {
    return (device) => device.waitForText(keyOrText);
}
