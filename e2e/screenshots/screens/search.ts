import type { Screen } from "../screen";

export const searchScreens: Screen[] = [
    { name: "search-start", path: "/search" },
    {
        name: "search-device-results",
        path: "/search",
        steps: [["searchbox", "search:placeholder", "rota"]],
        states: ["filled", "empty", "offline"],
    },
    {
        name: "search-results",
        path: "/search",
        steps: [
            ["searchbox", "search:placeholder", "rota"],
            ["button", "search:consent.action"],
        ],
        states: ["filled", "offline"],
        apiPath: /[?&]query=/,
    },
];
