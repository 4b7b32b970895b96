import type { MailAddress } from "../api";

import { sendMailBodyToItemEmailMax, sendMailBodyToItemEmailRegExp } from "../schemas";

/** A quoted name, an address in angle brackets, a separator or a word. */
const TOKEN = /"[^"]*"|<[^<>]*>|[;,\n]|[^\s;,<>"]+/g;

/** As in a CSV cell. Before an address in angle brackets, it is a name. */
const QUOTED_ADDRESS = /"([^\s"@]+@[^\s"@]+)"(?!\s*<)/g;

/** The chips of a recipient field, and the text that is not a chip yet. */
export interface RecipientInput {
    addresses: MailAddress[];
    text: string;
}

/** Reads a typed or pasted list. Text without an address is kept as an invalid recipient. */
export function parseRecipients(text: string): MailAddress[] {
    const addresses: MailAddress[] = [];
    let name = "";

    function addAddress(email: string, displayName: string): void {
        if (email !== "") {
            addresses.push({ email: limitLength(email), name: limitLength(displayName) });
        }
        name = "";
    }

    const unquotedText = text.normalize("NFC").replace(QUOTED_ADDRESS, "$1");
    for (const token of `${unquotedText}\n`.match(TOKEN) ?? []) {
        if (token === ";" || token === "\n") {
            addAddress(name.replace(/,$/, ""), "");
        } else if (token === ",") {
            name &&= `${name},`;
        } else if (token.startsWith("<")) {
            addAddress(normalizeEmail(token), name);
        } else if (token.includes("@") && !token.startsWith('"')) {
            // A comma belongs to a name only in `Surname, Name <address>`.
            if (name.endsWith(",")) addAddress(name.slice(0, -1), "");
            addAddress(normalizeEmail(token), name);
        } else {
            name = `${name} ${token.replace(/^["']|["']$/g, "")}`.trim();
        }
    }
    return addresses;
}

/** Includes the text that is not a chip yet. */
export function listRecipients({ addresses, text }: RecipientInput): MailAddress[] {
    return removeDuplicates([...addresses, ...parseRecipients(text)]);
}

export function removeDuplicates(addresses: MailAddress[]): MailAddress[] {
    return addresses.filter(
        (address, index) => addresses.findIndex(({ email }) => email === address.email) === index,
    );
}

export function isValidRecipient({ email }: MailAddress): boolean {
    return sendMailBodyToItemEmailRegExp.test(email);
}

export function getDisplayName({ email, name }: MailAddress): string {
    return name || email;
}

export function formatAddress({ email, name }: MailAddress): string {
    return name ? `${name} <${email}>` : email;
}

function normalizeEmail(token: string): string {
    return token.replace(/^[\s<(['\u200b]*(mailto:)?|[\s>)\]'.\u200b]+$/gi, "").toLowerCase();
}

function limitLength(text: string): string {
    return text.slice(0, sendMailBodyToItemEmailMax);
}
