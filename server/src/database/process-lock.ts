import type { Client } from "pg";
import type { Logger } from "pino";

import type { Config } from "../config.ts";
import type { SessionConnection } from "./session-connection.ts";

import { DatabaseError } from "pg";

import { OperatorError } from "../operator-error.ts";
import { openSessionConnection } from "./session-connection.ts";

/** Exceeds the time that PostgreSQL needs to end the session of a process whose host has died. */
const PROCESS_LOCK_TIMEOUT_MS = 30_000;
const LOCK_NOT_AVAILABLE = "55P03";

/**
 * A process without MULTI_PROCESS would miss the events of any other, so it locks the database
 * exclusively. The lock is acquired again after a restart of PostgreSQL.
 */
export function acquireProcessLock(
    { DATABASE_URL, MULTI_PROCESS }: Pick<Config, "DATABASE_URL" | "MULTI_PROCESS">,
    logger: Logger,
    timeoutMs = PROCESS_LOCK_TIMEOUT_MS,
): Promise<SessionConnection> {
    const lockFunction = MULTI_PROCESS ? "pg_advisory_lock_shared" : "pg_advisory_lock";

    async function lockDatabase(client: Client): Promise<void> {
        await client.query("SELECT set_config('lock_timeout', $1, false)", [String(timeoutMs)]);
        try {
            await client.query(`SELECT ${lockFunction}(hashtextextended('server-process', 0))`);
        } catch (error) {
            if (error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE) {
                throw new OperatorError(
                    "Another server process uses the database at DATABASE_URL. " +
                        "Stop it, or set MULTI_PROCESS=true on every process.",
                );
            }
            throw error;
        }
    }

    return openSessionConnection({
        databaseUrl: DATABASE_URL,
        logger,
        prepareSession: lockDatabase,
    });
}
