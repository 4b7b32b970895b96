import type { Screen } from "../screen";

export const taskScreens: Screen[] = [
    {
        name: "tasks-list",
        path: "/tasks",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/tasks$/,
    },
    { name: "tasks-team", path: "/tasks", steps: [["radio", "tasks:filter.team"]] },
    {
        name: "tasks-details",
        path: "/tasks",
        steps: [["button", "Order infusion pumps"]],
        states: ["filled", "offline"],
    },
    {
        name: "tasks-edit",
        path: "/tasks",
        steps: [
            ["button", "Order infusion pumps"],
            ["button", "common:edit"],
        ],
    },
    { name: "tasks-new", path: "/tasks", steps: [["button", "tasks:newTask"]] },
    {
        name: "tasks-new-invalid",
        path: "/tasks",
        steps: [
            ["button", "tasks:newTask"],
            ["button", "common:save"],
        ],
    },
];
