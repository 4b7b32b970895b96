import { expect, it } from "vitest";

import { normalizeServerUrl } from "./server-url";

it.each([
    ["kontor.example", "https://kontor.example"],
    ["  HTTPS://Kontor.Example/ ", "https://kontor.example"],
    ["kontor.example:8443", "https://kontor.example:8443"],
    ["https://kontor.example/invitation?token=1", "https://kontor.example"],
    ["http://localhost:4000", "http://localhost:4000"],
])("normalizes %j", (input, expected) => {
    expect(normalizeServerUrl(input)).toBe(expected);
});

it.each(["", "  ", "two words", "ftp://kontor.example", "https://"])("rejects %j", (input) => {
    expect(normalizeServerUrl(input)).toBeNull();
});
