import { expect, test } from "vitest";

import { formatAddress, parseRecipients } from "./recipients";

test.each([
    ["Name <a@b.example>; c@d.example", ["Name <a@b.example>", "c@d.example"]],
    ['"Doe, Jane" <J@b.example>, c@d.example,', ["Doe, Jane <j@b.example>", "c@d.example"]],
    [
        "Doe, Jane <j@b.example>; Roe, Max <m@b.example>",
        ["Doe, Jane <j@b.example>", "Roe, Max <m@b.example>"],
    ],
    [" A@B.example \r\nc@d.example e@f.example", ["a@b.example", "c@d.example", "e@f.example"]],
    ["Ju\u0308rgen Maß\tj@b.example", ["Jürgen Maß <j@b.example>"]],
    ["mailto:o'brien@b.example.", ["o'brien@b.example"]],
    ['"A@b.example","c@d.example"', ["a@b.example", "c@d.example"]],
    ['"a@b.example" <c@d.example>', ["a@b.example <c@d.example>"]],
    ["marek, a@b.example; sofia", ["marek", "a@b.example", "sofia"]],
    [" ;, ", []],
])("reads %j", (text, expected) => {
    expect(parseRecipients(text).map(formatAddress)).toEqual(expected);
});
