import type { Migration } from "kysely/migration";

import type { Database } from "./database.ts";

import { readdir, readFile } from "node:fs/promises";
import { basename } from "node:path";

import { sql } from "kysely";
import { Migrator } from "kysely/migration";

import { OperatorError } from "../operator-error.ts";

const MIGRATIONS_DIRECTORY = new URL("../../migrations/", import.meta.url);

/** Applies all pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
    const { error, results = [] } = await createMigrator(database).migrateToLatest();
    if (error !== undefined) {
        throw new Error("The migration failed and was rolled back", { cause: error });
    }
    return results.map((result) => result.migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
    const migrations = await createMigrator(database).getMigrations();
    const pendingMigration = migrations.find((migration) => migration.executedAt === undefined);
    if (pendingMigration) {
        throw new OperatorError(
            `The database at DATABASE_URL lacks migration ${pendingMigration.name}. Run \`npm run cli -- migrate\`.`,
        );
    }
}

function createMigrator(database: Database): Migrator {
    return new Migrator({
        db: database,
        provider: { getMigrations: readMigrations },
        allowUnorderedMigrations: true,
    });
}

async function readMigrations(): Promise<Record<string, Migration>> {
    const fileNames = await readdir(MIGRATIONS_DIRECTORY);
    const migrations: Record<string, Migration> = {};
    for (const fileName of fileNames.filter((name) => name.endsWith(".sql"))) {
        const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8");
        migrations[basename(fileName, ".sql")] = {
            async up(database) {
                await sql.raw(statements).execute(database);
            },
        };
    }
    return migrations;
}
