import type { Screen } from "../screen";

export const viewerScreens: Screen[] = [
    {
        name: "viewer-image",
        path: "/drive",
        steps: [["button", "Escape routes.png"]],
        states: ["filled", "offline"],
        apiPath: /^\/files\//,
    },
    {
        name: "viewer-pdf",
        path: "/drive",
        steps: [
            ["button", "Ward 4"],
            ["button", "Quality report 2026.pdf"],
        ],
    },
    {
        name: "viewer-spreadsheet",
        path: "/drive",
        steps: [
            ["button", "Ward 4"],
            ["button", "Rota February.xlsx"],
        ],
    },
    {
        name: "viewer-audio",
        path: "/mail",
        steps: [
            ["button", "Dictation for"],
            ["button", "Dictation.wav"],
        ],
    },
];
