import { expect, it } from "vitest";

import { parseMessageBody } from "./parse-message-body";
import { getPlainText } from "./plain-text";

const USER_ID = "0b9f2f6e-51c4-4d0a-9a55-3f2d1c7e8a10";

function createText(text: string) {
    return { type: "text", text };
}

function createParagraph(...children: object[]) {
    return { type: "paragraph", children };
}

it.each([
    ["**a**", { type: "strong", children: [createText("a")] }],
    ["*a*", { type: "emphasis", children: [createText("a")] }],
    ["~~a~~", { type: "strikethrough", children: [createText("a")] }],
    ["`*a*`", { type: "code", text: "*a*" }],
    [`<@${USER_ID}>`, { type: "mention", userId: USER_ID }],
    ["[a](https://a.example/b)", { type: "link", url: "https://a.example/b" }],
    ["https://a.example/b_c_d?e=1&f=2", { type: "link", url: "https://a.example/b_c_d?e=1&f=2" }],
    ["anna@klinikum.de", { type: "link", url: "mailto:anna@klinikum.de" }],
])("parses the inline element %s", (body, node) => {
    expect(parseMessageBody(body)).toMatchObject([createParagraph(node)]);
});

it.each([
    ["```\n  a\n```", { type: "codeBlock", text: "  a" }],
    ["> a", { type: "quote", children: [createParagraph(createText("a"))] }],
    ["- a", { type: "list", start: null, items: [[createParagraph(createText("a"))]] }],
    ["3. a", { type: "list", start: 3, items: [[createParagraph(createText("a"))]] }],
])("parses the block %j", (body, node) => {
    expect(parseMessageBody(body)).toEqual([node]);
});

it.each([
    "<script>alert(1)</script>",
    "a &amp; b < c",
    "[a](javascript:alert(1))",
    "[a](file:///notes.txt)",
    "[a](kontor://invite)",
    "[a](//a.example)",
    String.raw`\\server\share\_archive`,
    "# 1 on the list",
    "snake_case_name",
    "first line\nsecond line",
    "+",
    "12.",
])("keeps %j as text", (body) => {
    expect(parseMessageBody(body)).toEqual([createParagraph(createText(body))]);
});

it.each([
    ["emphasis", `${"*".repeat(7000)}core${"*".repeat(7000)}`],
    ["quotes", `${">".repeat(7000)} core`],
    ["lists", `${"- ".repeat(7000)}core`],
])("keeps the text inside deeply nested %s", (_name, body) => {
    expect(JSON.stringify(parseMessageBody(body))).toContain("core");
});

it("reduces a body to one line of plain text", () => {
    const body = `**Hello** <@${USER_ID}>\n- one\n- \`two\``;

    expect(getPlainText(body, () => "Anna")).toBe("Hello @Anna one two");
});
