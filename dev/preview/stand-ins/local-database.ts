import type { LocalDatabase, SqlResult, SqlValue } from "@kontor/client/platform";
import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";

import { del, get, set } from "idb-keyval";

import { getTabId } from "./tab-storage";

const SQLITE_MODULE_URL = "/sqlite/dist/index.mjs";

/** An unencrypted in-memory SQLite database, copied to IndexedDB before each commit resolves. */
export const localDatabase: LocalDatabase = {
    erase: () => del(getSnapshotKey()),
    async open() {
        const { capi, oo1 } = await loadSqlite();
        const fileName = `/${crypto.randomUUID()}.sqlite`;
        const snapshot = await get<Uint8Array>(getSnapshotKey());
        if (snapshot) {
            capi.sqlite3_js_posix_create_file(fileName, snapshot);
        }
        const database = new oo1.DB(fileName);
        let savedChangeCount = 0;
        return {
            close() {
                database.close();
                return Promise.resolve();
            },
            async execute<Row>(sql: string, parameters: SqlValue[]): Promise<SqlResult<Row>> {
                const rows = database.selectObjects(
                    sql,
                    parameters.length > 0 ? parameters : undefined,
                );
                const changedRowCount = database.changes();
                const totalChangeCount = database.changes(true);
                if (
                    totalChangeCount !== savedChangeCount &&
                    capi.sqlite3_get_autocommit(database)
                ) {
                    savedChangeCount = totalChangeCount;
                    await set(getSnapshotKey(), capi.sqlite3_js_db_export(database));
                }
                // The library's rows have no prototype, unlike those of expo-sqlite.
                return { changedRowCount, rows: rows.map((row) => ({ ...row }) as Row) };
            },
        };
    },
};

function getSnapshotKey(): string {
    return `database:${getTabId()}`;
}

async function loadSqlite(): Promise<Sqlite3Static> {
    const sqliteModule = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as {
        default: () => Promise<Sqlite3Static>;
    };
    return sqliteModule.default();
}
