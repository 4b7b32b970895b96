export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult<Row> {
    rows: Row[];
    /** Meaningful only for `insert`, `update` and `delete` statements. */
    changedRowCount: number;
}

export interface LocalDatabaseConnection {
    /** Runs one statement. The client never runs two at once. */
    execute<Row>(sql: string, parameters: SqlValue[]): Promise<SqlResult<Row>>;
    close(): Promise<void>;
}

/** The device's one SQLite database, encrypted at rest and compiled with FTS5. */
export interface LocalDatabase {
    /** Creates the database if it does not exist. */
    open(): Promise<LocalDatabaseConnection>;
    /** Deletes the closed database and its key. Succeeds if there is none. */
    erase(): Promise<void>;
}
