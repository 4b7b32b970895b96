import type { Environment } from "../../src/config.ts";
import type { DevServer } from "../dev-server.ts";

import { execFile } from "node:child_process";
import { cp, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import { z } from "zod";

import { runCommand } from "../../src/cli/run-command.ts";
import { getStorageDirectory } from "../config.ts";
import { ensureDatabaseExists } from "../databases.ts";
import { startDevServer } from "../dev-server.ts";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "fixture");

const manifestSchema = z.object({
    createdAt: z.iso.datetime(),
    /** The SHA-256 of each file's content, by file id. */
    fileHashes: z.record(z.string(), z.string()),
    masterKey: z.string(),
    member: z.object({ email: z.string(), password: z.string() }),
});

export async function readManifest(): Promise<z.output<typeof manifestSchema>> {
    return manifestSchema.parse(await readJsonFile("manifest.json"));
}

/** Returns what the released server answered to the manifest's member, by request path. */
export async function readRecordedResponses(): Promise<Record<string, object>> {
    return z.record(z.string(), z.looseObject({})).parse(await readJsonFile("responses.json"));
}

/** Loads what the released version stored, upgrades it, and sets the clock to the fixture's time. */
export async function startUpgradedServer(
    environment: Environment & { DATABASE_URL: string },
): Promise<DevServer> {
    const { DATABASE_URL } = environment;
    const { createdAt, masterKey } = await readManifest();
    await ensureDatabaseExists(DATABASE_URL);
    await promisify(execFile)("psql", [
        "--no-psqlrc",
        "--single-transaction",
        "--set=ON_ERROR_STOP=1",
        `--file=${path.join(FIXTURE_DIRECTORY, "database.sql")}`,
        DATABASE_URL,
    ]);
    await cp(path.join(FIXTURE_DIRECTORY, "storage"), getStorageDirectory(DATABASE_URL), {
        recursive: true,
    });

    const settings = {
        ...environment,
        MASTER_KEY: masterKey,
        PUBLIC_URL: "https://kontor.example",
    };
    await runCommand(["migrate"], settings);
    await runCommand(["confirm-restore", "--lost-changes", "no"], settings);
    const server = await startDevServer(settings);
    server.clock.advance(Date.parse(createdAt) - Date.now());
    return server;
}

async function readJsonFile(name: string): Promise<unknown> {
    return JSON.parse(await readFile(path.join(FIXTURE_DIRECTORY, name), "utf8"));
}
