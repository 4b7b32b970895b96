import type { Logger } from "pino";

import pRetry from "p-retry";
import { Client } from "pg";

import { OperatorError } from "../operator-error.ts";
import { CONNECTION_TIMEOUT_MS } from "./database.ts";

const RECONNECTION_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** PostgreSQL ends the session 20 seconds after its host stops answering, and never for being idle. */
const SESSION_SETTINGS = `
    SET tcp_keepalives_idle = 10; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 2;
    SET idle_session_timeout = 0; SET statement_timeout = 0`;

interface SessionOptions {
    databaseUrl: string;
    logger: Logger;
    /** Runs on each new session. An `OperatorError` ends the attempts to reconnect. */
    prepareSession: (client: Client) => Promise<void>;
}

export interface SessionConnection {
    /** Resolves with the `OperatorError` of a reconnection, and otherwise stays pending. */
    failure: Promise<OperatorError>;
    close: () => Promise<void>;
}

/** Keeps one connection outside the pool, for state that lasts as long as a PostgreSQL session. */
export async function openSessionConnection({
    databaseUrl,
    logger,
    prepareSession,
}: SessionOptions): Promise<SessionConnection> {
    const closing = new AbortController();
    let currentClient: Client | undefined;
    let reportFailure: (error: OperatorError) => void;
    const failure = new Promise<OperatorError>((resolve) => (reportFailure = resolve));

    async function connectSession(): Promise<void> {
        const client = new Client({
            connectionString: databaseUrl,
            connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
            keepAlive: true,
            keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        });
        currentClient = client;
        client.on("error", (error) => {
            logger.warn({ reason: error.message }, "A PostgreSQL session closed");
        });
        try {
            await client.connect();
            await client.query(SESSION_SETTINGS);
            await prepareSession(client);
        } catch (error) {
            await client.end();
            throw error;
        }
        client.once("end", reconnectSession);
    }

    function reconnectSession(): void {
        pRetry(connectSession, {
            factor: 1,
            minTimeout: RECONNECTION_DELAY_MS,
            retries: Infinity,
            shouldRetry: ({ error }) => !(error instanceof OperatorError),
            signal: closing.signal,
        }).catch((error: unknown) => {
            if (error instanceof OperatorError) {
                reportFailure(error);
            } else if (!closing.signal.aborted) {
                logger.error({ err: error }, "Reconnecting a PostgreSQL session failed");
            }
        });
    }

    await connectSession();
    return {
        failure,
        async close() {
            closing.abort();
            await currentClient?.end();
        },
    };
}
