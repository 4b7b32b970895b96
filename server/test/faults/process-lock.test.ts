import { Client } from "pg";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";

import {
    dropDatabase,
    ensureDatabaseExists,
    generateTestDatabaseUrl,
} from "../../dev/databases.ts";
import { acquireProcessLock } from "../../src/database/process-lock.ts";
import { startTestServer } from "../support/test-server.ts";

const SHORT_TIMEOUT_MS = 50;
const LOCKS = `pg_locks WHERE locktype = 'advisory'
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;

const logger = pino({ level: "silent" });
const server = await startTestServer();

async function createLockableDatabase() {
    const DATABASE_URL = generateTestDatabaseUrl();
    await ensureDatabaseExists(DATABASE_URL);
    onTestFinished(() => dropDatabase(DATABASE_URL));
    const client = new Client(DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    return {
        async acquireLock(MULTI_PROCESS: boolean, timeoutMs?: number) {
            const lock = await acquireProcessLock(
                { DATABASE_URL, MULTI_PROCESS },
                logger,
                timeoutMs,
            );
            onTestFinished(lock.close);
            return lock;
        },
        waitForLockCount: (lockCount: number) =>
            expect
                .poll(async () => (await client.query(`SELECT FROM ${LOCKS}`)).rowCount)
                .toBe(lockCount),
        terminateHolder: () =>
            client.query(`SELECT pg_terminate_backend(pid, 20000) FROM ${LOCKS} AND granted`),
    };
}

test.each([false, true])(
    "refuses a process with MULTI_PROCESS %s beside a default server",
    async (MULTI_PROCESS) => {
        const config = { ...server.context.config, MULTI_PROCESS };

        await expect(acquireProcessLock(config, logger, SHORT_TIMEOUT_MS)).rejects.toThrow(
            "set MULTI_PROCESS=true on every process",
        );
    },
);

test("refuses a default process beside one with MULTI_PROCESS", async () => {
    const { acquireLock } = await createLockableDatabase();
    await acquireLock(true);

    await expect(acquireLock(false, SHORT_TIMEOUT_MS)).rejects.toThrow("Another server process");
});

test("admits a successor when the first process stops", async () => {
    const { acquireLock, waitForLockCount } = await createLockableDatabase();
    const firstLock = await acquireLock(false);
    const secondLock = acquireLock(false);
    await waitForLockCount(2);

    await firstLock.close();

    await expect(secondLock).resolves.toBeDefined();
});

test("holds the lock again after PostgreSQL has ended the session", async () => {
    const { acquireLock, terminateHolder, waitForLockCount } = await createLockableDatabase();
    await acquireLock(false);

    await terminateHolder();

    await waitForLockCount(1);
    await expect(acquireLock(false, SHORT_TIMEOUT_MS)).rejects.toThrow("Another server process");
});

test("reports that another process took the lock while the session was ended", async () => {
    const { acquireLock, terminateHolder, waitForLockCount } = await createLockableDatabase();
    const firstLock = await acquireLock(false, SHORT_TIMEOUT_MS);
    const secondLock = acquireLock(false);
    await waitForLockCount(2);

    await terminateHolder();

    await secondLock;
    expect((await firstLock.failure).message).toContain("Another server process");
});
