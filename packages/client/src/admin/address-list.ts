import { parseRecipients } from "../mail";
import { InviteMembersBody } from "../schemas";

interface AddressList {
    emails: string[];
    /** Malformed addresses, and lines that have no address. */
    invalidEntries: string[];
}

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
    const addresses = parseRecipients(line)
        .map(({ email }) => email)
        .filter((email) => email.includes("@"));
    return addresses.length > 0 ? addresses : [line];
}

function isEmail(entry: string): boolean {
    return InviteMembersBody.shape.emails.element.safeParse(entry).success;
}
