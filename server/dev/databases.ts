import type { Pool } from "pg";

import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";

import { escapeIdentifier } from "pg";
import { pino } from "pino";

import { connectPool, createDatabase } from "../src/database/database.ts";
import { migrateDatabase } from "../src/database/migrations.ts";
import { createDevConfig, getStorageDirectory } from "./config.ts";

/** Returns an unused database name on the PostgreSQL server at DATABASE_URL. */
export function generateTestDatabaseUrl(): string {
    const { DATABASE_URL } = createDevConfig({ DATABASE_URL: process.env.DATABASE_URL });
    return replaceDatabaseName(DATABASE_URL, `kontor_test_${randomBytes(8).toString("hex")}`);
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
    await ensureDatabaseExists(databaseUrl);
    await runWithPool(databaseUrl, (pool) => migrateDatabase(createDatabase(pool)));
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
    const name = getDatabaseName(databaseUrl);
    await runWithPool(replaceDatabaseName(databaseUrl, "postgres"), async (pool) => {
        const { rowCount } = await pool.query("SELECT FROM pg_database WHERE datname = $1", [name]);
        if (rowCount === 0) {
            await pool.query(
                `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
            );
        }
    });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
    await runWithPool(replaceDatabaseName(databaseUrl, "postgres"), (pool) =>
        pool.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
    );
    await rm(getStorageDirectory(databaseUrl), { force: true, recursive: true });
}

async function runWithPool(
    databaseUrl: string,
    callback: (pool: Pool) => Promise<unknown>,
): Promise<void> {
    const pool = await connectPool(databaseUrl, pino());
    try {
        await callback(pool);
    } finally {
        await pool.end();
    }
}

function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = name;
    return url.href;
}
