import type {
    LocalDatabase,
    LocalDatabaseConnection,
    SecureStorage,
    SqlValue,
} from "@kontor/client/platform";
import type { SQLiteDatabase } from "expo-sqlite";

import { getRandomValues } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "kontor.db";
const KEY_NAME = "databaseKey";
const KEY_BYTE_COUNT = 32;

/** Needs `useSQLCipher` in the app config: plain SQLite ignores `pragma key`. */
export function createLocalDatabase(secureStorage: SecureStorage): LocalDatabase {
    async function createKey(): Promise<string> {
        const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
        const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
        await secureStorage.setItem(KEY_NAME, key);
        return key;
    }

    return {
        async open() {
            const key = (await secureStorage.getItem(KEY_NAME)) ?? (await createKey());
            // FTS5 finalizes its own statements on close, so expo-sqlite must not.
            const database = await openDatabaseAsync(DATABASE_NAME, {
                finalizeUnusedStatementsBeforeClosing: false,
            });
            // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
            await database.execAsync(`pragma key = "x'${key}'"`);
            await database.execAsync("pragma journal_mode = wal");
            return wrapDatabase(database);
        },
        async erase() {
            await secureStorage.removeItem(KEY_NAME);
            // `deleteDatabaseAsync` leaves journal files behind and rejects if there is no database.
            const directory = new Directory(Paths.document, "SQLite");
            if (directory.exists) directory.delete();
        },
    };
}

function wrapDatabase(database: SQLiteDatabase): LocalDatabaseConnection {
    return {
        async execute<Row>(sql: string, parameters: SqlValue[]) {
            const statement = await database.prepareAsync(sql);
            try {
                const result = await statement.executeAsync<Row>(parameters);
                return { rows: await result.getAllAsync(), changedRowCount: result.changes };
            } finally {
                await statement.finalizeAsync();
            }
        },
        close: () => database.closeAsync(),
    };
}
