import type { Screen } from "../screen";

export const callScreens: Screen[] = [
    {
        name: "calls-list",
        path: "/calls",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/calls\/(live|recent|upcoming)$/,
    },
    { name: "calls-link", path: "/calls", steps: [["button", "calls:link.join"]] },
    {
        name: "calls-pre-join",
        path: "/calls",
        steps: [["button", "calls:join$"]],
        states: ["filled", "offline"],
    },
    {
        name: "calls-room",
        path: "/calls",
        steps: [
            ["button", "calls:join$"],
            ["button", "calls:controls.cameraOff"],
            ["button", "calls:preJoin.join"],
        ],
        cleanupSteps: [["button", "calls:controls.leave"]],
    },
    {
        name: "calls-participants",
        path: "/calls",
        steps: [
            ["button", "calls:join$"],
            ["button", "calls:controls.cameraOff"],
            ["button", "calls:preJoin.join"],
            ["button", "calls:participants.title"],
        ],
        cleanupSteps: [["button", "calls:controls.leave"]],
    },
];
