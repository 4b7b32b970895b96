import type { CompiledQuery, DatabaseConnection, Dialect, Driver } from "kysely";

import type { LocalDatabaseConnection, SqlValue } from "../platform";
import type { TableChangeListener } from "./table-changes";

import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";

import { getWrittenTableName } from "./table-changes";

/**
 * `SqliteAdapter` declares a single connection, so Kysely runs statements and transactions one at
 * a time. A statement on the database from inside one of its transactions therefore deadlocks.
 */
export function createDialect(
    connection: LocalDatabaseConnection,
    onCommit: TableChangeListener,
): Dialect {
    return {
        createAdapter: () => new SqliteAdapter(),
        createDriver: () => createDriver(connection, onCommit),
        createIntrospector: (database) => new SqliteIntrospector(database),
        createQueryCompiler: () => new SqliteQueryCompiler(),
    };
}

function createDriver(connection: LocalDatabaseConnection, onCommit: TableChangeListener): Driver {
    let changedTables = new Set<string>();

    const kyselyConnection: DatabaseConnection = {
        async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
            const result = await connection.execute<Row>(sql, parameters as SqlValue[]);
            const tableName = getWrittenTableName(query);
            // SQLite counts the changes of a `returning` statement only after its last row.
            if (tableName && (result.changedRowCount > 0 || result.rows.length > 0)) {
                changedTables.add(tableName);
            }
            return { rows: result.rows, numAffectedRows: BigInt(result.changedRowCount) };
        },
        streamQuery() {
            throw new Error("The local database does not support streamQuery");
        },
    };

    return {
        init: () => Promise.resolve(),
        acquireConnection: () => Promise.resolve(kyselyConnection),
        async beginTransaction() {
            await connection.execute("begin", []);
        },
        async commitTransaction() {
            await connection.execute("commit", []);
        },
        async rollbackTransaction() {
            changedTables.clear();
            await connection.execute("rollback", []);
        },
        releaseConnection() {
            const committedTables = changedTables;
            changedTables = new Set();
            if (committedTables.size > 0) onCommit(committedTables);
            return Promise.resolve();
        },
        destroy: () => connection.close(),
    };
}
