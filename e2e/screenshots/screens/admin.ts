import type { Screen } from "../screen";

export const adminScreens: Screen[] = [
    { name: "admin-menu", path: "/admin", states: ["filled", "empty", "offline"] },
    {
        name: "admin-members",
        path: "/admin/members",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/members$/,
    },
    {
        name: "admin-member",
        path: "/admin/members",
        steps: [["button", "Marek Kowalski"]],
        states: ["filled", "offline"],
    },
    {
        name: "admin-erase-member",
        path: "/admin/members",
        steps: [
            ["button", "Peter Roth"],
            ["button", "privacy:erasure.title"],
        ],
    },
    { name: "admin-invite", path: "/admin/invite" },
    {
        name: "admin-key",
        path: "/admin/key",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/org-key$/,
    },
    {
        name: "admin-connect-key",
        path: "/admin/key",
        steps: [["button", "orgKey:connect.another"]],
    },
    { name: "admin-replace-token", path: "/admin/key", steps: [["button", "orgKey:token.title"]] },
    { name: "admin-sso", path: "/admin/sso", states: ["empty", "offline"], apiPath: /^\/sso$/ },
    { name: "admin-sso-setup", path: "/admin/sso", steps: [["button", "sso:empty.action"]] },
    {
        name: "admin-retention",
        path: "/admin/retention",
        states: ["filled", "offline"],
        apiPath: /^\/org\/retention$/,
    },
    {
        name: "admin-audit-log",
        path: "/admin/audit",
        states: ["filled", "offline"],
        apiPath: /^\/audit$/,
    },
];
