import type { Screen, Step } from "../screen";

import { setPreviewSwitch } from "../actions";
import { DISCARD_FORM } from "../form-steps";
import { UNKNOWN_ID } from "../server-states";

const path = "/calendar";

const OPEN_OWN_EVENT: Step = ["button", "Interview: ward manager"];
const OPEN_AGENDA: Step = ["radio", "calendar:mode.agenda"];
const OPEN_DAY: Step = ["radio", "calendar:mode.day"];
const EDIT_SERIES: Step[] = [OPEN_AGENDA, ["button", "Tumour board"], ["button", "common:edit"]];

export const calendarScreens: Screen[] = [
    {
        name: "calendar-day",
        path,
        steps: [OPEN_DAY],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/events$/,
    },
    {
        name: "calendar-agenda",
        path,
        steps: [OPEN_AGENDA],
        states: ["filled", "empty", "offline"],
        apiPath: /^\/events$/,
    },
    {
        name: "calendar-month",
        path,
        steps: [OPEN_DAY, ["button", "calendar:chooseDate"]],
        states: ["filled", "empty"],
    },
    {
        name: "calendar-invitation",
        path,
        steps: [OPEN_DAY, ["button", "Team lunch"]],
        states: ["filled", "offline"],
    },
    { name: "calendar-accepted", path, steps: [OPEN_AGENDA, ["button", "Shift handover"]] },
    {
        name: "calendar-event",
        path,
        steps: [OPEN_AGENDA, ["button", "Tumour board"]],
        states: ["filled", "offline"],
    },
    {
        name: "calendar-missing-event",
        path: `/events/${UNKNOWN_ID}`,
        apiPath: /^\/events\//,
        expectedFailure: /status of 404/,
    },
    {
        name: "calendar-delete-event",
        path,
        steps: [OPEN_DAY, OPEN_OWN_EVENT, ["button", "common:delete"]],
    },
    {
        name: "calendar-edit-event",
        path,
        steps: [OPEN_DAY, OPEN_OWN_EVENT, ["button", "common:edit"]],
        states: ["filled", "offline"],
    },
    { name: "calendar-series-scope", path, steps: EDIT_SERIES },
    {
        name: "calendar-edit-occurrence",
        path,
        steps: [...EDIT_SERIES, ["button", "calendar:scope.occurrence"]],
    },
    {
        name: "calendar-edit-series",
        path,
        steps: [...EDIT_SERIES, ["button", "calendar:scope.series"]],
    },
    {
        name: "calendar-move-series",
        path,
        cleanupSteps: DISCARD_FORM,
        steps: [
            ...EDIT_SERIES,
            ["button", "calendar:scope.series"],
            ["button", "calendar:repeat.title"],
            ["radio", "calendar:repeat.monthly"],
            ["button", "common:save"],
        ],
    },
    { name: "calendar-new-event", path: "/new-event", states: ["filled", "offline"] },
    {
        name: "calendar-new-event-invalid",
        path: "/new-event",
        cleanupSteps: DISCARD_FORM,
        steps: [
            ["textbox", "calendar:notes", "Bring the imaging."],
            ["button", "common:save"],
        ],
    },
    {
        name: "calendar-new-event-refusals",
        path: "/new-event",
        cleanupSteps: [...DISCARD_FORM, setPreviewSwitch("Allow calendar access", true)],
        steps: [
            ["textbox", "calendar:form.title", "Tumour board"],
            setPreviewSwitch("Allow calendar access", false),
            ["textbox", "calendar:guests.title", "eva@outside.example, max@outside,"],
            ["button", "common:save"],
            ["switch", "calendar:sync.title"],
        ],
    },
    { name: "calendar-date", path: "/new-event", steps: [["button", "calendar:form.start.date"]] },
    { name: "calendar-repeat", path: "/new-event", steps: [["button", "calendar:repeat.title"]] },
    {
        name: "calendar-reminder",
        path: "/new-event",
        steps: [["button", "calendar:reminder.title"]],
    },
    {
        name: "calendar-attendees",
        path,
        steps: [
            OPEN_DAY,
            OPEN_OWN_EVENT,
            ["button", "common:edit"],
            ["button", "calendar:attendees.title"],
        ],
    },
    {
        name: "calendar-no-attendees",
        path: "/new-event",
        steps: [["button", "calendar:attendees.title"]],
        states: ["empty"],
    },
];
