import type { Screen, Step } from "../screen";

/** Scrolls again at each variant's viewport size. */
const keepVersionInView: Step = ({ page }) =>
    page.getByText(/^Kontor, version/i).evaluate((element) => {
        new ResizeObserver(() => element.scrollIntoView()).observe(document.body);
    });

export const settingsScreens: Screen[] = [
    {
        name: "settings-more",
        path: "/more",
        states: ["filled", "empty", "offline"],
    },
    {
        name: "settings-menu",
        path: "/settings",
        states: ["filled", "offline"],
    },
    {
        name: "settings-version",
        path: "/settings",
        steps: [keepVersionInView],
        isIsolated: true,
    },
    {
        name: "settings-language",
        path: "/settings",
        steps: [["button", "settings:appearance.language"]],
    },
    {
        name: "settings-sign-out",
        path: "/settings",
        steps: [["button", "settings:signOut.action"]],
    },
    {
        name: "settings-profile",
        path: "/settings/profile",
        states: ["filled", "offline"],
        apiPath: /^\/me$/,
    },
    {
        name: "settings-photo",
        path: "/settings/profile",
        steps: [["button", "settings:photo.add"]],
    },
    { name: "settings-password", path: "/settings/password", states: ["filled", "offline"] },
    {
        name: "settings-notifications",
        path: "/settings/notifications",
        states: ["filled", "offline"],
    },
    {
        name: "settings-devices",
        path: "/settings",
        steps: [["button", "settings:devices.title"]],
        states: ["filled", "offline"],
        apiPath: /\/devices$/,
    },
    {
        name: "settings-export",
        path: "/settings/export",
        states: ["filled", "offline"],
        apiPath: /^\/me\/export$/,
    },
];
