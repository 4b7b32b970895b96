import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import supertest from "supertest";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import {
    dropDatabase,
    ensureDatabaseExists,
    generateTestDatabaseUrl,
} from "../../dev/databases.ts";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");
const RELEASE_FILES = ["migrations", "package.json", "src", "tsconfig.build.json", "tsconfig.json"];

// A copy outside the repository has neither dev/ nor the root's packages.
const releaseDirectory = await mkdtemp(path.join(tmpdir(), "kontor-server-"));

beforeAll(async () => {
    for (const name of RELEASE_FILES) {
        await cp(path.join(SERVER_DIRECTORY, name), path.join(releaseDirectory, name), {
            recursive: true,
        });
    }
    await symlink(
        path.join(SERVER_DIRECTORY, "node_modules"),
        path.join(releaseDirectory, "node_modules"),
    );
    await runNpm(["run", "build"], process.env);
}, 600_000);

afterAll(() => rm(releaseDirectory, { recursive: true }));

test("refuses to start on a database that is not migrated", async () => {
    const environment = await createEnvironment();

    await expect(runNpm(["start"], environment)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining("npm run cli -- migrate"),
    });
});

test("serves after the migrate command", async () => {
    const { http } = await startMigratedServer();

    const response = await http.get("/ready");

    expect(response.body).toEqual({ status: "ok" });
});

test("has no dev controls", async () => {
    const { http } = await startMigratedServer();

    const response = await http.post("/dev/orgs");

    expect(response.status).toBe(404);
});

test("exits with code 0 on SIGTERM", async () => {
    const { stopServer } = await startMigratedServer();

    expect(await stopServer()).toBe(0);
});

function runNpm(args: string[], environment: NodeJS.ProcessEnv) {
    return promisify(execFile)("npm", args, { cwd: releaseDirectory, env: environment });
}

/** Returns production settings with an empty database. */
async function createEnvironment(): Promise<NodeJS.ProcessEnv> {
    const databaseUrl = generateTestDatabaseUrl();
    await ensureDatabaseExists(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    return {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        LOG_LEVEL: "info",
        MASTER_KEY: randomBytes(32).toString("base64"),
        PORT: "0",
        PUBLIC_URL: "https://kontor.example",
    };
}

async function startMigratedServer() {
    const environment = await createEnvironment();
    await runNpm(["run", "cli", "--", "migrate"], environment);

    const child = spawn(process.execPath, ["dist/main.js"], {
        cwd: releaseDirectory,
        env: environment,
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exit = once(child, "exit");
    async function stopServer(): Promise<number | null> {
        child.kill("SIGTERM");
        const [exitCode] = await exit;
        return exitCode;
    }
    onTestFinished(async () => {
        await stopServer();
    });

    for await (const line of createInterface(child.stdout)) {
        const { msg, port } = JSON.parse(line);
        if (msg === "Kontor is listening") {
            return { http: supertest(`http://127.0.0.1:${String(port)}`), stopServer };
        }
    }
    throw new Error("The server exited before it logged its port");
}
