import { randomInt } from "node:crypto";

import { hashToken } from "../../crypto/tokens.ts";

// Omits 0, 1, I and O, which are confused when a code is read aloud or copied by hand.
const ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

/** Returns 80 random bits in the form `XXXX-XXXX-XXXX-XXXX`. */
export function generateResetCode(): string {
    return Array.from({ length: GROUP_COUNT }, generateGroup).join("-");
}

/** Ignores case, spaces and dashes. */
export function hashResetCode(code: string): Buffer {
    return hashToken(code.toUpperCase().replace(/[^0-9A-Z]/g, ""));
}

function generateGroup(): string {
    return Array.from({ length: GROUP_LENGTH }, () =>
        ALPHABET.charAt(randomInt(ALPHABET.length)),
    ).join("");
}
