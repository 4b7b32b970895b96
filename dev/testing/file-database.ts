import type { LocalDatabase, LocalDatabaseConnection, SqlValue } from "@kontor/client/platform";

import { rm } from "node:fs/promises";

import sqlite from "node-sqlite3-wasm";

/** Real SQLite in an unencrypted file. */
export function createFileDatabase(filePath: string): LocalDatabase {
    return {
        open: () => Promise.resolve(openConnection(filePath)),
        erase: () => rm(filePath, { force: true }),
    };
}

function openConnection(filePath: string): LocalDatabaseConnection {
    const database = new sqlite.Database(filePath);
    database.exec("pragma synchronous = off");
    // Otherwise node-sqlite3-wasm creates and removes a lock directory for each statement.
    database.exec("pragma locking_mode = exclusive");
    return {
        execute<Row>(sql: string, parameters: SqlValue[]) {
            const rows = database.all(sql, parameters) as Row[];
            const changedRowCount = Number(database.get("select changes() as count")?.count);
            return Promise.resolve({ rows, changedRowCount });
        },
        close() {
            database.close();
            return Promise.resolve();
        },
    };
}
