import type { Member } from "../api";

import { createWordMatcher, foldText } from "../text";

export interface SearchEntry {
    member: Member;
    searchText: string;
}

/** Returns the entries in alphabetical order of the members' names, without erased members. */
export function createSearchEntries(members: Iterable<Member>): SearchEntry[] {
    return Array.from(members)
        .filter(({ status }) => status !== "erased")
        .map((member) => ({
            member,
            searchText: foldText(`${member.displayName} ${member.email}`),
        }))
        .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Every word of `text` must occur in the name or address, ignoring case and accents. */
export function searchMembers(entries: readonly SearchEntry[], text: string): Member[] {
    const isMatch = createWordMatcher(text);
    return entries.filter(({ searchText }) => isMatch(searchText)).map(({ member }) => member);
}
