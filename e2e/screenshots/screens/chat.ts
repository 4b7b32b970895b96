import type { Screen, Step } from "../screen";

import { longPress, setPreviewSwitch, waitForText } from "../actions";
import { startColleagueTyping } from "../chat-actions";

const OPEN_CHANNEL: Step = ["button", "ward-4-handover"];
const OPEN_DETAILS: Step = ["button", "chat:details.title"];
const CLEAR_COMPOSER: Step = ["textbox", "chat:composer.placeholder", ""];

function sendMessage(text: string): Step[] {
    return [
        ["textbox", "chat:composer.placeholder", text],
        ["button", "chat:composer.send"],
    ];
}

const chatRows: Omit<Screen, "path">[] = [
    { name: "chat-list", states: ["filled", "empty", "offline"], apiPath: /^\/channels/ },
    {
        name: "chat-list-search",
        steps: [
            ["searchbox", "common:search", "rota"],
            ["button", "search:consent.action"],
        ],
        emptySteps: [["searchbox", "common:search", "zeppelin"]],
        cleanupSteps: [["button", "common:clear"]],
        states: ["filled", "offline"],
        apiPath: /^\/search\/messages$/,
    },
    {
        name: "chat-list-people",
        steps: [["searchbox", "common:search", "eli"]],
        cleanupSteps: [["button", "common:clear"]],
    },
    {
        name: "chat-list-actions",
        steps: [longPress("procurement")],
    },
    {
        name: "chat-conversation",
        steps: [OPEN_CHANNEL],
        emptySteps: [
            ["button", "chat:create.conversation"],
            ["button", "Elise Bernard"],
        ],
        states: ["filled", "offline"],
        apiPath: /^\/channels\/.+\/messages$/,
    },
    {
        name: "chat-typing",
        steps: [
            OPEN_CHANNEL,
            startColleagueTyping("ward-4-handover"),
            waitForText("chat:typing.singularVerb"),
        ],
        isIsolated: true,
    },
    { name: "chat-direct-message", steps: [["button", "Sofia Duarte"]] },
    {
        name: "chat-mention",
        steps: [
            OPEN_CHANNEL,
            ({ page }) => page.getByRole("textbox").pressSequentially("Thanks, @"),
        ],
        cleanupSteps: [CLEAR_COMPOSER],
    },
    { name: "chat-attach", steps: [OPEN_CHANNEL, ["button", "files:attach"]] },
    {
        name: "chat-edit-message",
        steps: [
            ["button", "Jonas Visser"],
            ["button", "Anna Lindqvist, "],
            ["button", "common:edit"],
        ],
    },
    {
        name: "chat-thread",
        steps: [OPEN_CHANNEL, ["button", "chat:thread.replies_other"]],
        emptySteps: [
            ["button", "it-operations"],
            ["button", "chat:message.actions"],
            ["button", "chat:actions.reply"],
        ],
        states: ["filled", "offline"],
        apiPath: /\/messages\?.*parentId=/,
    },
    { name: "chat-message-actions", steps: [OPEN_CHANNEL, ["button", "chat:message.actions"]] },
    {
        name: "chat-reactions",
        steps: [
            OPEN_CHANNEL,
            longPress("Night shift notes"),
            ["button", "chat:actions.showReactions"],
        ],
    },
    {
        name: "chat-emoji",
        steps: [OPEN_CHANNEL, ["button", "chat:reactions.add"]],
        emptySteps: [
            OPEN_CHANNEL,
            ["button", "chat:reactions.add"],
            ["searchbox", "chat:emoji.search", "xyz"],
        ],
    },
    {
        name: "chat-details",
        steps: [OPEN_CHANNEL, OPEN_DETAILS],
        states: ["filled", "offline"],
    },
    { name: "chat-direct-details", steps: [["button", "Sofia Duarte"], OPEN_DETAILS] },
    { name: "chat-member", steps: [OPEN_CHANNEL, OPEN_DETAILS, ["button", "Elise Bernard"]] },
    {
        name: "chat-pins",
        steps: [OPEN_CHANNEL, OPEN_DETAILS, ["button", "chat:pins.title"]],
        emptySteps: [["button", "procurement"], OPEN_DETAILS, ["button", "chat:pins.title"]],
        states: ["filled", "offline"],
        apiPath: /\/(messages|pins)$/,
    },
    {
        name: "chat-channel-search",
        steps: [
            OPEN_CHANNEL,
            OPEN_DETAILS,
            ["button", "chat:search.title"],
            ["searchbox", "common:search", "room"],
        ],
        emptySteps: [OPEN_CHANNEL, OPEN_DETAILS, ["button", "chat:search.title"]],
        states: ["filled", "offline"],
        apiPath: /^\/search\/messages$/,
    },
    {
        name: "chat-rename",
        steps: [OPEN_CHANNEL, OPEN_DETAILS, ["button", "chat:details.rename"]],
        states: ["filled", "offline"],
    },
    {
        name: "chat-add-members",
        steps: [["button", "it-operations"], OPEN_DETAILS, ["button", "chat:members.add"]],
        emptySteps: [OPEN_CHANNEL, OPEN_DETAILS, ["button", "chat:members.add"]],
        states: ["filled", "offline"],
    },
    {
        name: "chat-encrypted",
        steps: [
            ["button", "tumour-board"],
            ...sendMessage("The MRI for case 3 is in."),
            ...sendMessage("👍"),
        ],
        states: ["filled", "offline"],
    },
    {
        name: "chat-devices",
        steps: [["button", "tumour-board"], OPEN_DETAILS, ["button", "encryption:devices.title"]],
        states: ["filled", "offline"],
        apiPath: /\/mls$/,
    },
    {
        name: "chat-sending",
        steps: [
            OPEN_CHANNEL,
            waitForText("Room 7"),
            setPreviewSwitch("Airplane mode", true),
            ...sendMessage("On my way to the ward."),
            waitForText("chat:message.sending"),
        ],
        isIsolated: true,
    },
];

export const chatScreens: Screen[] = [
    ...chatRows.map((row) => ({ ...row, path: "/chat" })),
    { name: "chat-no-access", path: "/channels/00000000-0000-4000-8000-000000000000" },
    {
        name: "chat-new-conversation",
        path: "/new-conversation",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/members$/,
    },
    {
        name: "chat-new-channel",
        path: "/new-channel",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/members$/,
    },
];
