import { InviteMembersBody } from "../schemas";

interface AddressList {
    emails: string[];
    /** Malformed addresses, and lines that have no address. */
    invalidEntries: string[];
}

const WORD_SEPARATOR = /[\s,;:<>()"]+/;

/** Reads addresses as mail apps and spreadsheets copy them. Names beside an address are ignored. */
export function parseAddressList(text: string): AddressList {
    const lines = text
        .split("\n")
        .map((line) => line.trim())
        .filter((line) => line !== "");
    const entries = [...new Set(lines.flatMap(listEntries))];
    return {
        emails: entries.filter(isEmail),
        invalidEntries: entries.filter((entry) => !isEmail(entry)),
    };
}

function listEntries(line: string): string[] {
    const addresses = line
        .toLowerCase()
        .split(WORD_SEPARATOR)
        .filter((word) => word.includes("@"));
    return addresses.length > 0 ? addresses : [line];
}

function isEmail(entry: string): boolean {
    return InviteMembersBody.shape.emails.element.safeParse(entry).success;
}
