import type { LocalDatabase, LocalDatabaseConnection, SqlValue } from "@kontor/client/platform";

import { copyFile, rm } from "node:fs/promises";

import sqlite from "node-sqlite3-wasm";

export interface FileDatabase extends LocalDatabase {
    /** The database must be closed. */
    replaceFile: (sourcePath: string) => Promise<void>;
}

/** Real SQLite in an unencrypted file. */
export function createFileDatabase(filePath: string): FileDatabase {
    return {
        open: () => Promise.resolve(openConnection(filePath)),
        erase: () => rm(filePath, { force: true }),
        replaceFile: (sourcePath) => copyFile(sourcePath, filePath),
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
