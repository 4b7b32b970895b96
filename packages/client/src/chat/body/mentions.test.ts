import { expect, it } from "vitest";

import { decodeMentions, encodeMentions, listMentionedUserIds } from "./mentions";

const anna = { id: "0b9f2f6e-51c4-4d0a-9a55-3f2d1c7e8a10", displayName: "Anna" };
const annaMueller = { id: "7c1d9e02-88aa-4b3f-8c11-5e6f7a8b9c0d", displayName: "Anna Müller" };

it("prefers the longest matching name, however its accents are typed", () => {
    expect(encodeMentions("@Anna Mu\u0308ller and @Anna.", [anna, annaMueller])).toBe(
        `<@${annaMueller.id}> and <@${anna.id}>.`,
    );
});

it.each(["@Annabel", "info@Anna"])("does not find a mention in %s", (text) => {
    expect(encodeMentions(text, [anna])).toBe(text);
});

it("restores the name of a mention", () => {
    expect(decodeMentions(`Hi <@${anna.id}>`, () => "Anna $&")).toBe("Hi @Anna $&");
});

it("lists each mentioned member once", () => {
    expect(listMentionedUserIds(`<@${anna.id}> <@${anna.id}> <@nobody>`)).toEqual([anna.id]);
});
