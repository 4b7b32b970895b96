import type { Call } from "@kontor/client/api";

import type { Screen } from "../screen";

import { patchResponses, restartApp, setPreviewSwitch, signInApi, waitForText } from "../actions";
import { JOIN_STEPS, openColleagueCall } from "../call-actions";
import { ADMIN_EMAIL } from "../visits";

export const callScreens: Screen[] = [
    {
        name: "calls-list",
        path: "/calls",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/calls\/(live|recent|upcoming)$/,
    },
    {
        name: "calls-link",
        path: "/calls",
        steps: [["button", "calls:link.join"]],
        states: ["filled", "offline"],
    },
    { name: "calls-invalid-link", path: "/call" },
    {
        name: "calls-pre-join",
        path: "/calls",
        steps: [["button", "calls:join$"]],
        emptySteps: [openColleagueCall()],
        states: ["filled", "offline"],
        apiPath: /^\/calls\/[\da-f-]{36}$/,
    },
    {
        name: "calls-permissions-denied",
        path: "/calls",
        steps: [
            setPreviewSwitch("Camera permission", false),
            setPreviewSwitch("Microphone permission", false),
            ["button", "calls:join$"],
            waitForText("calls:devices.denied.both"),
        ],
        cleanupSteps: [
            setPreviewSwitch("Camera permission", true),
            setPreviewSwitch("Microphone permission", true),
        ],
    },
    {
        name: "calls-full",
        path: "/calls",
        steps: [openColleagueCall({ isFull: true }), ...JOIN_STEPS, waitForText("errors:full")],
    },
    {
        name: "calls-guest-pre-join",
        path: "/sign-in",
        steps: [openColleagueCall()],
        states: ["signed-out", "offline"],
        apiPath: /^\/call-links\/preview$/,
    },
    {
        name: "calls-guest-lobby",
        path: "/sign-in",
        steps: [
            openColleagueCall({ isAdmissionRequired: true }),
            ["textbox", "auth:name.label", "Francesca Bianchi"],
            ...JOIN_STEPS,
            waitForText("calls:lobby.title"),
        ],
        cleanupSteps: [["button", "calls:controls.leave"]],
        states: ["signed-out", "offline"],
    },
    {
        name: "calls-incoming",
        path: "/chat",
        steps: [
            async (device) => {
                const api = await signInApi(device, ADMIN_EMAIL);
                const ringingUserId = (await api.getAccount()).data.member.id;
                await patchResponses<{ items: Call[] }>(/^\/calls\/live$/, (page) => ({
                    ...page,
                    items: page.items.map((call) => ({ ...call, ringingUserId })),
                }))(device);
            },
            restartApp,
            waitForText("calls:incoming.title"),
        ],
        isIsolated: true,
    },
];
