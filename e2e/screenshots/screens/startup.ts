import type { Account, Call, ServerInfo } from "@kontor/client/api";

import type { Action, Screen } from "../screen";

import { patchResponses, restartApp, setPreviewSwitch, waitForText } from "../actions";

const waitForAppLockEnabled: Action = ({ page }) =>
    page.getByRole("switch", { checked: true }).waitFor();

const breakStorage: Action = ({ page }) =>
    page.evaluate(() => sessionStorage.setItem("secure:account", "{"));

/** The screens that cover the whole app. */
export const startupScreens: Screen[] = [
    {
        name: "startup-app-lock",
        path: "/settings",
        steps: [
            ["switch", "settings:appLock.title"],
            waitForAppLockEnabled,
            setPreviewSwitch("Accept the fingerprint", false),
            restartApp,
            waitForText("settings:appLock.lockedTitle"),
        ],
        isIsolated: true,
    },
    {
        name: "startup-update-required",
        path: "/chat",
        steps: [
            patchResponses<ServerInfo>(/^\/server-info$/, (info) => ({
                ...info,
                minApiVersion: 999,
            })),
            restartApp,
            waitForText("settings:updateRequired.title"),
        ],
        isIsolated: true,
    },
    {
        name: "startup-password-was-reset",
        path: "/chat",
        steps: [
            patchResponses<Account>(/^\/me$/, (account) => ({
                ...account,
                passwordResetAt: new Date(),
            })),
            restartApp,
            waitForText("settings:resetNotice.title"),
        ],
        isIsolated: true,
    },
    {
        name: "startup-crash",
        path: "/calls",
        steps: [
            // React cannot render an object as text.
            patchResponses<Call>(/^\/calls\/[\da-f-]{36}$/, (call) => ({ ...call, title: {} })),
            ["button", "calls:join$"],
            waitForText("common:crash.title"),
        ],
        isIsolated: true,
        expectedFailure: /React error #31|Objects are not valid/,
    },
    {
        name: "startup-storage-failure",
        path: "/chat",
        steps: [breakStorage, restartApp, waitForText("common:storageFailure.title")],
        isIsolated: true,
        expectedFailure: /SyntaxError/,
    },
];
