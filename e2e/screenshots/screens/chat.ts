import type { Screen } from "../screen";

export const chatScreens: Screen[] = [
    {
        name: "chat-list",
        path: "/chat",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/channels/,
    },
    {
        name: "chat-list-search",
        path: "/chat",
        steps: [["searchbox", "common:search", "rota"]],
        cleanupSteps: [["button", "common:clear"]],
        apiPath: /^\/search\/messages$/,
    },
    {
        name: "chat-pins",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:details.title"],
            ["button", "chat:pins.title"],
        ],
        apiPath: /\/pins$/,
    },
    {
        name: "chat-conversation",
        path: "/chat",
        steps: [["button", "ward-4-handover"]],
        states: ["filled", "offline"],
        apiPath: /^\/channels\/.+\/messages$/,
    },
    {
        name: "chat-thread",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:thread.replies_other"],
        ],
        states: ["filled", "offline"],
    },
    {
        name: "chat-message-actions",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:message.actions"],
        ],
    },
    {
        name: "chat-emoji",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:reactions.add"],
        ],
    },
    {
        name: "chat-details",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:details.title"],
        ],
        states: ["filled", "offline"],
    },
    {
        name: "chat-channel-search",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:details.title"],
            ["button", "chat:search.title"],
        ],
    },
    {
        name: "chat-rename",
        path: "/chat",
        steps: [
            ["button", "ward-4-handover"],
            ["button", "chat:details.title"],
            ["button", "chat:details.rename"],
        ],
    },
    {
        name: "chat-add-members",
        path: "/chat",
        steps: [
            ["button", "it-operations"],
            ["button", "chat:details.title"],
            ["button", "chat:members.add"],
        ],
    },
    { name: "chat-encrypted", path: "/chat", steps: [["button", "tumour-board"]] },
    {
        name: "chat-devices",
        path: "/chat",
        steps: [
            ["button", "tumour-board"],
            ["button", "chat:details.title"],
            ["button", "encryption:devices.title"],
        ],
    },
    {
        name: "chat-new-conversation",
        path: "/new-conversation",
        states: ["filled", "empty", "offline"],
    },
    { name: "chat-new-channel", path: "/new-channel", states: ["filled", "empty", "offline"] },
];
