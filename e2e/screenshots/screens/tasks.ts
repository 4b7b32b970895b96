import type { Screen, Step } from "../screen";

import { longPress, waitForText } from "../actions";
import { refuseWrites, restoreServer, UNKNOWN_ID } from "../server-states";

const path = "/tasks";

const OPEN_MINE: Step = ["radio", "tasks:filter.mine"];
const OPEN_TASK: Step = ["button", "Order infusion pumps"];
const OPEN_FORM: Step = ["button", "tasks:newTask"];

export const taskScreens: Screen[] = [
    {
        name: "tasks-list",
        path,
        steps: [OPEN_MINE],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/tasks$/,
    },
    {
        name: "tasks-team",
        path,
        steps: [["radio", "tasks:filter.team"]],
        cleanupSteps: [OPEN_MINE],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/tasks$/,
    },
    {
        name: "tasks-search",
        path,
        steps: [
            ["button", "common:search"],
            ["searchbox", "tasks:search", "rota"],
        ],
        cleanupSteps: [["button", "tasks:closeSearch"]],
        states: ["filled", "empty", "offline"],
    },
    { name: "tasks-status-filter", path, steps: [["button", "tasks:status.any"]] },
    { name: "tasks-actions", path, steps: [longPress("Order infusion pumps")] },
    { name: "tasks-details", path, steps: [OPEN_TASK], states: ["filled", "offline"] },
    {
        name: "tasks-missing-task",
        path: `/tasks/${UNKNOWN_ID}`,
        apiPath: /^\/tasks\//,
        expectedFailure: /status of 404/,
    },
    { name: "tasks-delete", path, steps: [OPEN_TASK, ["button", "common:delete"]] },
    {
        name: "tasks-edit",
        path,
        steps: [OPEN_TASK, ["button", "common:edit"]],
        states: ["filled", "offline"],
    },
    {
        name: "tasks-refused",
        path,
        cleanupSteps: [restoreServer, ["button", "common:discard$"], ["button", "common:discard$"]],
        expectedFailure: /status of 403/,
        steps: [
            refuseWrites(/^\/tasks\//, 403, "forbidden"),
            OPEN_TASK,
            ["button", "common:edit"],
            [
                "textbox",
                "tasks:form.description",
                "Five pumps: https://einkauf.example/tenders/114",
            ],
            ["button", "common:save"],
            waitForText("tasks:refusal.title"),
        ],
    },
    { name: "tasks-new", path, steps: [OPEN_FORM], states: ["filled", "offline"] },
    { name: "tasks-new-invalid", path, steps: [OPEN_FORM, ["button", "common:save"]] },
    { name: "tasks-assignee", path, steps: [OPEN_FORM, ["button", "tasks:assignee.title"]] },
    { name: "tasks-audience", path, steps: [OPEN_FORM, ["button", "tasks:audience.title"]] },
    { name: "tasks-due-date", path, steps: [OPEN_FORM, ["button", "tasks:due.title"]] },
    { name: "tasks-status", path, steps: [OPEN_FORM, ["button", "tasks:status.title"]] },
];
