import type { Database } from "./tables";

import { describe, expect, it, vi } from "vitest";

import { openTestDatabase } from "../../test/local-database";
import { applyMigrations } from "./migrate";

function insertName(database: Database, name: string) {
    return database.insertInto("appliedMigrations").values({ name }).execute();
}

async function listNames(database: Database) {
    const rows = await database.selectFrom("appliedMigrations").select("name").execute();
    return rows.map((row) => row.name);
}

function runFailingTransaction(database: Database) {
    return database.transaction().execute(async (transaction) => {
        await insertName(transaction, "duplicate");
        await insertName(transaction, "duplicate");
    });
}

describe("migrations", () => {
    const createNotes = { name: "create", statements: ["create table notes (id text)"] };

    it("applies only the pending ones", async () => {
        const { database } = await openTestDatabase([createNotes]);
        const addColumn = { name: "extend", statements: ["alter table notes add body text"] };

        await applyMigrations(database, [createNotes, addColumn]);

        expect(await listNames(database)).toEqual(["create", "extend"]);
    });

    it("rolls back a migration that fails", async () => {
        const { database } = await openTestDatabase([]);
        const invalid = { name: "invalid", statements: [...createNotes.statements, "invalid"] };

        await expect(applyMigrations(database, [invalid])).rejects.toThrow("syntax error");

        await expect(applyMigrations(database, [createNotes])).resolves.toBeUndefined();
    });
});

it("keeps a concurrent write out of a transaction that rolls back", async () => {
    const { database } = await openTestDatabase([]);

    await Promise.allSettled([runFailingTransaction(database), insertName(database, "concurrent")]);

    expect(await listNames(database)).toEqual(["concurrent"]);
});

describe("onCommit", () => {
    async function observeCommits() {
        const { database, onCommit } = await openTestDatabase([]);
        const listener = vi.fn();
        onCommit(listener);
        return { database, listener };
    }

    it("reports the tables of a transaction once", async () => {
        const { database, listener } = await observeCommits();

        await database.transaction().execute(async (transaction) => {
            await insertName(transaction, "first");
            await insertName(transaction, "second");
        });

        expect(listener).toHaveBeenCalledExactlyOnceWith(new Set(["appliedMigrations"]));
    });

    it("ignores a transaction that rolls back", async () => {
        const { database, listener } = await observeCommits();

        await expect(runFailingTransaction(database)).rejects.toThrow("UNIQUE");

        expect(listener).not.toHaveBeenCalled();
    });

    it("ignores a write that changes no row", async () => {
        const { database, listener } = await observeCommits();

        await database.deleteFrom("appliedMigrations").execute();

        expect(listener).not.toHaveBeenCalled();
    });
});
