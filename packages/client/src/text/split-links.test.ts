import { expect, it } from "vitest";

import { splitLinks } from "./split-links";

it("separates addresses from the punctuation around them", () => {
    expect(splitLinks("Join <https://meet.example/4>, or ask eva@outside.org.")).toEqual([
        { text: "Join <" },
        { text: "https://meet.example/4", url: "https://meet.example/4" },
        { text: ">, or ask " },
        { text: "eva@outside.org", url: "mailto:eva@outside.org" },
        { text: "." },
    ]);
});

it.each(["report.md", "ftp://files.example/a", "//files.example"])("leaves %j as text", (text) => {
    expect(splitLinks(text)).toEqual([{ text }]);
});
