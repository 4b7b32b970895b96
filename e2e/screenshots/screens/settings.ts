import type { Screen } from "../screen";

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
        // Scrolls far enough for every variant, because the end of the content stays in view.
        steps: [({ page }) => page.getByText(/^Kontor .*\d/).scrollIntoViewIfNeeded()],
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
