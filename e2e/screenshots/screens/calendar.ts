import type { Screen } from "../screen";

export const calendarScreens: Screen[] = [
    {
        name: "calendar-day",
        path: "/calendar",
        states: ["filled", "empty", "offline"],
        apiPath: /^\/events$/,
    },
    {
        name: "calendar-agenda",
        path: "/calendar",
        steps: [["radio", "calendar:mode.agenda"]],
        cleanupSteps: [["radio", "calendar:mode.day"]],
        states: ["filled", "empty"],
    },
    {
        name: "calendar-event",
        path: "/calendar",
        steps: [["button", "Team lunch"]],
        states: ["filled", "offline"],
    },
    {
        name: "calendar-edit-event",
        path: "/calendar",
        steps: [
            ["button", "Interview: ward manager"],
            ["button", "common:edit"],
        ],
    },
    { name: "calendar-new-event", path: "/new-event", states: ["filled", "offline"] },
    {
        name: "calendar-attendees",
        path: "/new-event",
        steps: [["button", "calendar:attendees.title"]],
    },
    { name: "calendar-month", path: "/calendar", steps: [["button", "calendar:chooseDate"]] },
];
