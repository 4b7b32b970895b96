import type { Screen } from "../screen";

export const driveScreens: Screen[] = [
    {
        name: "drive-home",
        path: "/drive",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/drive\/items$/,
    },
    {
        name: "drive-folder",
        path: "/drive",
        steps: [["button", "Ward 4"]],
        states: ["filled", "offline"],
    },
    {
        name: "drive-shared",
        path: "/drive",
        steps: [["radio", "drive:view.shared"]],
        states: ["filled", "empty"],
        apiPath: /^\/drive\/views\//,
    },
    {
        name: "drive-trash",
        path: "/drive",
        steps: [["radio", "drive:view.trash"]],
        states: ["filled", "empty"],
    },
    { name: "drive-add", path: "/drive", steps: [["button", "common:add"]] },
    {
        name: "drive-new-folder",
        path: "/drive",
        steps: [
            ["button", "common:add"],
            ["button", "drive:newFolder"],
        ],
    },
    { name: "drive-actions", path: "/drive", steps: [["button", "drive:actions.open"]] },
    {
        name: "drive-rename",
        path: "/drive",
        steps: [
            ["button", "drive:actions.open"],
            ["button", "drive:actions.rename"],
        ],
    },
    {
        name: "drive-move",
        path: "/drive",
        steps: [
            ["button", "drive:actions.open"],
            ["button", "drive:actions.move"],
        ],
    },
    {
        name: "drive-share",
        path: "/drive",
        steps: [
            ["button", "drive:actions.open"],
            ["button", "drive:share.title"],
        ],
        states: ["filled", "offline"],
        apiPath: /\/shares$/,
    },
    {
        name: "drive-add-people",
        path: "/drive",
        steps: [
            ["button", "drive:actions.open"],
            ["button", "drive:share.title"],
            ["button", "drive:share.add"],
        ],
    },
];
