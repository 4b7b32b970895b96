import type { LocalDatabase, Unsubscribe } from "../platform";
import type { Migration } from "./migrate";
import type { TableChangeListener } from "./table-changes";
import type { Database, LocalTables } from "./tables";

import { CamelCasePlugin, Kysely, sql } from "kysely";

import { createDialect } from "./dialect";
import { applyMigrations } from "./migrate";

export interface DatabaseHandle {
    database: Database;
    onCommit: (listener: TableChangeListener) => Unsubscribe;
    close: () => Promise<void>;
}

export async function openDatabase(
    localDatabase: LocalDatabase,
    migrations: readonly Migration[],
): Promise<DatabaseHandle> {
    const listeners = new Set<TableChangeListener>();
    const database = new Kysely<LocalTables>({
        dialect: createDialect(await localDatabase.open(), (tableNames) => {
            for (const listener of listeners) listener(tableNames);
        }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });

    try {
        await sql`pragma foreign_keys = on`.execute(database);
        await applyMigrations(database, migrations);
    } catch (error) {
        await database.destroy();
        throw error;
    }

    return {
        database,
        onCommit(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        // Holding the connection lets the running transaction finish first.
        close: () => database.connection().execute(() => database.destroy()),
    };
}
