import type { Screen } from "../screen";

export const mailScreens: Screen[] = [
    {
        name: "mail-inbox",
        path: "/mail",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/mail$/,
    },
    {
        name: "mail-message",
        path: "/mail",
        steps: [["button", "Dictation for"]],
        states: ["filled", "offline"],
        apiPath: /^\/mail\//,
    },
    { name: "mail-invitation", path: "/mail", steps: [["button", "Data protection audit"]] },
    {
        name: "mail-draft",
        path: "/mail",
        steps: [
            ["radio", "mail:folder.drafts"],
            ["button", "Training day"],
        ],
    },
    {
        name: "mail-search",
        path: "/mail-search",
        steps: [["searchbox", "", "rota"]],
        states: ["filled", "empty", "offline"],
    },
    { name: "mail-compose", path: "/new-mail", states: ["filled", "offline"] },
    { name: "mail-signature", path: "/settings/signature" },
];
