// Writes the Kysely table types and openapi.json from a newly migrated database.
import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";

import { createOpenApiDocument } from "../src/api/openapi.ts";
import { runEntryPoint } from "../src/operator-error.ts";
import { dropDatabase, generateTestDatabaseUrl } from "./databases.ts";
import { startDevServer } from "./dev-server.ts";

await runEntryPoint(async () => {
    const databaseUrl = generateTestDatabaseUrl();
    const server = await startDevServer({
        DATABASE_URL: databaseUrl,
        HOST: "127.0.0.1",
        PORT: "0",
    });
    try {
        execFileSync("kysely-codegen", {
            env: { ...process.env, DATABASE_URL: databaseUrl },
            stdio: "inherit",
        });
        await writeFile(
            "openapi.json",
            `${JSON.stringify(createOpenApiDocument(server.modules), null, 2)}\n`,
        );
    } finally {
        await server.stop();
        await dropDatabase(databaseUrl);
    }
});
