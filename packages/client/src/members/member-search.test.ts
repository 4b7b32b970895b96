import type { Member } from "../api";

import { expect, it } from "vitest";

import { createSearchEntries, searchMembers } from "./member-search";

function createMember(displayName: string, email: string): Member {
    return {
        directoryVersion: 1,
        displayName,
        email,
        id: email,
        photoFileId: null,
        photoSizeBytes: null,
        role: "member",
        status: "active",
    };
}

const entries = createSearchEntries([
    createMember("Zoe Müller", "radiology@klinikum.example"),
    createMember("Élise Bernard", "eb@klinikum.example"),
    createMember("anna Lindqvist", "al@klinikum.example"),
]);

function searchNames(text: string) {
    return searchMembers(entries, text).map((member) => member.displayName);
}

it("sorts by name, ignoring case and accents", () => {
    expect(searchNames("")).toEqual(["anna Lindqvist", "Élise Bernard", "Zoe Müller"]);
});

it.each(["muller", " MÜLL ", "Mu\u0308ller", "Müller, Zoe", "radiology@"])(
    "finds a member by %j",
    (text) => {
        expect(searchNames(text)).toEqual(["Zoe Müller"]);
    },
);

it("treats ß as ss", () => {
    const weiss = createMember("Jonas Weiß", "jw@klinikum.example");

    expect(searchMembers(createSearchEntries([weiss]), "weiss")).toEqual([weiss]);
});
