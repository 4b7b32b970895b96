import type { Transaction as KyselyTransaction } from "kysely";
import type { Logger } from "pino";

import type { DB } from "./schema.generated.ts";

import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";

import { OperatorError } from "../operator-error.ts";

const MAX_CONNECTION_COUNT = 20;
export const CONNECTION_TIMEOUT_MS = 10_000;

/** A `Transaction` is also a `Database`. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export async function connectPool(databaseUrl: string, logger: Logger): Promise<Pool> {
    const typeParsers = new TypeOverrides();
    typeParsers.setTypeParser(types.builtins.INT8, Number);
    typeParsers.setTypeParser(types.builtins.DATE, String);

    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: MAX_CONNECTION_COUNT,
        // The estimated cost of a query over many scopes triggers compilation, which takes 250 ms.
        options: "-c jit=off",
        types: typeParsers,
    });

    function logConnectionError(error: Error): void {
        logger.warn({ reason: error.message }, "A PostgreSQL connection closed");
    }
    // Without listeners, a PostgreSQL restart ends the process. The pool covers only idle clients.
    pool.on("error", logConnectionError);
    pool.on("connect", (client) => client.on("error", logConnectionError));

    try {
        await pool.query("SELECT 1");
    } catch (error) {
        await pool.end();
        const reason: unknown = error instanceof AggregateError ? error.errors[0] : error;
        throw new OperatorError(
            `Cannot connect to the database at DATABASE_URL (${String(reason)}). ` +
                "Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/database.",
        );
    }
    return pool;
}

export function createDatabase(pool: Pool): Database {
    return new Kysely<DB>({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}
