import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { z } from "zod";

const addressesSchema = z.object({ url: z.string(), databaseUrl: z.string() });

export interface TestServer extends z.infer<typeof addressesSchema> {
    /** Replaces the process, and keeps the address and the database. */
    restart: (signal?: NodeJS.Signals, runWhileStopped?: () => Promise<void>) => Promise<void>;
    /** Ends the process and drops its database. */
    stop: () => Promise<void>;
}

/** Spawns the server's test entry on a new database and a free port. */
export async function startServer(environment: Record<string, string> = {}): Promise<TestServer> {
    let server = await spawnServer(environment);
    const { url, databaseUrl } = server;
    return {
        url,
        databaseUrl,
        async restart(signal = "SIGTERM", runWhileStopped) {
            server.child.kill(signal);
            await server.exit;
            await runWhileStopped?.();
            server = await spawnServer({
                ...environment,
                PORT: new URL(url).port,
                TEST_DATABASE_URL: databaseUrl,
            });
        },
        async stop() {
            server.child.stdin.end();
            await server.exit;
        },
    };
}

/** The address of the server that the whole test run shares. */
export function getTestServerUrl(): string {
    const url = process.env.TEST_SERVER_URL;
    if (!url) throw new Error("TEST_SERVER_URL is not set: the global set-up has not run");
    return url;
}

/** The address of the PostgreSQL server on which tests and benchmarks create their databases. */
export function getDatabaseServerUrl(): URL {
    const url = new URL(
        process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost/kontor",
    );
    url.port ||= "5432";
    return url;
}

async function spawnServer(environment: Record<string, string>) {
    const child = spawn(process.execPath, ["--import", "tsx", "dev/test-main.ts"], {
        cwd: path.join(import.meta.dirname, "../../server"),
        env: { ...process.env, PORT: "0", ...environment },
        stdio: ["pipe", "pipe", "inherit"],
    });
    const exit = once(child, "exit");
    const addressLine = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout)
            .on("line", (line) => {
                if (line.startsWith('{"url"')) resolve(line);
                else console.warn(line);
            })
            .on("close", () => {
                reject(new Error("The test server exited before it printed its address"));
            });
    });
    return { child, exit, ...addressesSchema.parse(JSON.parse(addressLine)) };
}
