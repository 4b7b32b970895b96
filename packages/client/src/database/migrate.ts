import type { Database } from "./tables";

import { sql } from "kysely";

export interface Migration {
    /** Unique and permanent, in the form `<feature>-<number>-<subject>`. */
    name: string;
    /** One SQL statement per item. */
    statements: readonly string[];
}

/** Applies the pending `migrations` in array order, each in its own transaction. */
export async function applyMigrations(
    database: Database,
    migrations: readonly Migration[],
): Promise<void> {
    await sql`create table if not exists applied_migrations (name text primary key)`.execute(
        database,
    );
    const rows = await database.selectFrom("appliedMigrations").select("name").execute();
    const appliedNames = new Set(rows.map((row) => row.name));

    for (const { name, statements } of migrations) {
        if (appliedNames.has(name)) continue;
        await database.transaction().execute(async (transaction) => {
            for (const statement of statements) await sql.raw(statement).execute(transaction);
            await transaction.insertInto("appliedMigrations").values({ name }).execute();
        });
    }
}
