import type { Screen } from "../screen";

export const searchScreens: Screen[] = [
    { name: "search-start", path: "/search" },
    {
        name: "search-results",
        path: "/search",
        steps: [["searchbox", "search:placeholder", "rota"]],
        states: ["filled", "empty", "offline"],
        apiPath: /[?&]query=/,
    },
];
