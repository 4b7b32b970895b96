import type { Config, Environment } from "../src/config.ts";

import path from "node:path";

import { parseConfig } from "../src/config.ts";
import { FAKE_SERVICE_ORIGINS } from "./services/index.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/kontor";
const DEV_MASTER_KEY = Buffer.alloc(32, "kontor development key").toString("base64");

export function createDevConfig(environment: Environment): Config {
    const databaseUrl = environment.DATABASE_URL ?? DEFAULT_DATABASE_URL;
    return parseConfig({
        LOG_LEVEL: "warn",
        MASTER_KEY: DEV_MASTER_KEY,
        PUBLIC_URL: `http://localhost:${Number(environment.PORT) || 4000}`,
        STORAGE_DIRECTORY: getStorageDirectory(databaseUrl),
        ...environment,
        DATABASE_URL: databaseUrl,
        OUTBOUND_ALLOWED_ORIGINS: [
            ...FAKE_SERVICE_ORIGINS,
            environment.OUTBOUND_ALLOWED_ORIGINS,
        ].join(),
    });
}

/** Each database has its own directory, which `dropDatabase` deletes. */
export function getStorageDirectory(databaseUrl: string): string {
    return path.join(import.meta.dirname, "../storage", path.basename(databaseUrl));
}
