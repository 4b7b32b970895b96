import type { Kysely } from "kysely";

/** A feature adds its tables by augmenting this interface from its own directory. */
export interface LocalTables {
    appliedMigrations: { name: string };
}

export type TableName = keyof LocalTables;

/** The session's database, or a transaction on it. */
export type Database = Kysely<LocalTables>;
