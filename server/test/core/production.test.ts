import { execFile, spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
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
import { acceptInvitation } from "../support/accounts.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";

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

test("parses mail in a worker thread", async () => {
    const script = `
        import("./dist/modules/mail/inbound/parser-thread.js")
            .then(({ createThreadedParser }) => createThreadedParser()(Buffer.from("Subject: Rota")))
            .then((message) => console.log(message.fields.subject));`;

    const { stdout } = await promisify(execFile)(process.execPath, ["--eval", script], {
        cwd: releaseDirectory,
    });

    expect(stdout).toBe("Rota\n");
});

test("lets the first two members of a new org exchange messages", async () => {
    const server = await startMigratedServer();
    const { stdout } = await runNpm(
        [
            "run",
            "cli",
            "--",
            "create-org",
            "--name",
            "Klinikum Nord",
            "--admin-email",
            "anna@klinikum.example",
        ],
        server.environment,
    );
    const anna = await joinOrg(server, stdout);
    const { body: batch } = await anna.http
        .post("/invitations")
        .send({ emails: ["marek@klinikum.example"], role: "member" })
        .expect(200);
    const marek = await joinOrg(server, batch.invitations[0].link);
    const { body: channel } = await anna.http
        .post("/channels")
        .send({ memberIds: [marek.userId], name: "ward-4" })
        .expect(200);

    await anna.socket.emitWithAck("message:send", {
        body: "Welcome",
        channelId: channel.id,
        id: randomUUID(),
    });
    await marek.socket.emitWithAck("message:send", {
        body: "Thank you",
        channelId: channel.id,
        id: randomUUID(),
    });

    const expectedEvents = [
        { message: { body: "Welcome", senderId: anna.userId } },
        { message: { body: "Thank you", senderId: marek.userId } },
    ];
    await expect
        .poll(() => [anna.messageEvents, marek.messageEvents])
        .toMatchObject([expectedEvents, expectedEvents]);
}, 180_000);

/** Accepts the invitation whose link is in `text`, and connects the new member. */
async function joinOrg(server: { url: string }, text: string) {
    const token = /\/invite#([\w-]+)/.exec(text)?.[1] ?? "";
    const { body: session } = await acceptInvitation(server, token).expect(200);
    const socket = await connectSocket(server, session);
    return {
        http: supertest.agent(server.url).auth(session.accessToken, { type: "bearer" }),
        messageEvents: recordEvents(socket, "message:new"),
        socket,
        userId: session.userId,
    };
}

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
            const url = `http://127.0.0.1:${String(port)}`;
            return { environment, http: supertest(url), stopServer, url };
        }
    }
    throw new Error("The server exited before it logged its port");
}
