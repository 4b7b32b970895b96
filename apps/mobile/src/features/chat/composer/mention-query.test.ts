import { completeMention, findMentionQuery } from "./mention-query";

it.each([
    ["@", ""],
    ["Ask @an", "an"],
    ["Ask (@Anna Lin", "Anna Lin"],
    ["anna@klinikum", null],
    ["@Anna Lindqvist please", null],
    ["Meet @ ten", null],
])("finds the mention query at the end of %j", (text, expected) => {
    expect(findMentionQuery(text, text.length)).toBe(expected);
});

it("completes a mention in the middle of the text", () => {
    expect(completeMention("Ask @an today", 7, "Anna Lindqvist")).toEqual({
        caretIndex: 20,
        text: "Ask @Anna Lindqvist today",
    });
});
