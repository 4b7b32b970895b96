import { pino } from "pino";
import { expect, test } from "vitest";

import { createDevConfig } from "../../dev/config.ts";
import { parseConfig } from "../../src/config.ts";
import { connectPool } from "../../src/database/database.ts";

test("has no default master key", () => {
    expect(() => parseConfig({})).toThrow(/MASTER_KEY .*openssl rand/);
});

test.each([
    ["DATABASE_URL", "localhost"],
    ["MASTER_KEY", "c2hvcnQ="],
    ["OUTBOUND_ALLOWED_ORIGINS", "https://login.example.org/realms/staff"],
    ["PORT", "http"],
    ["PUBLIC_URL", "kontor.example.org"],
])("names %s when it is %s", (name, value) => {
    expect(() => createDevConfig({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test("uses the default for an empty variable", () => {
    expect(createDevConfig({ PORT: "" }).PORT).toBe(4000);
});

test("normalises the allowed origins", () => {
    const config = createDevConfig({
        OUTBOUND_ALLOWED_ORIGINS: "https://Login.example.org:443/, https://keys.example.org:8200",
    });

    expect(config.OUTBOUND_ALLOWED_ORIGINS.slice(-2)).toEqual([
        "https://login.example.org",
        "https://keys.example.org:8200",
    ]);
});

test("names DATABASE_URL when the database is unreachable", async () => {
    const connection = connectPool("postgres:///kontor?host=/nonexistent", pino());

    await expect(connection).rejects.toThrow(/Start PostgreSQL, or set DATABASE_URL/);
});
