import { expect, it } from "vitest";

import { parseAppLink } from "./app-link";

it.each([
    " https://kontor.example/invite#aB-3_x\n",
    "Here is your link: https://Kontor.example/invite#aB-3_x. Welcome!",
    "https://kontor.example/invite?source=mail#aB-3_x",
])("finds the server and token in %j", (text) => {
    expect(parseAppLink(text, "/invite")).toEqual({
        serverUrl: "https://kontor.example",
        token: "aB-3_x",
    });
});

it.each(["", "https://kontor.example/invite", "https://kontor.example/call#aB-3_x"])(
    "rejects %j",
    (text) => {
        expect(parseAppLink(text, "/invite")).toBeNull();
    },
);
