import { pino } from "pino";
import { z } from "zod";

import { connectPool, createDatabase } from "../database/database.ts";
import { migrateDatabase } from "../database/migrations.ts";
import { defineCommand } from "./command.ts";

export const migrateCommand = defineCommand({
    name: "migrate",
    summary: "Apply pending database migrations.",
    options: z.object({}),
    async run(config) {
        const pool = await connectPool(config.DATABASE_URL, pino());
        try {
            const names = await migrateDatabase(createDatabase(pool));
            return [...names.map((name) => `Applied ${name}.`), "The database is up to date."].join(
                "\n",
            );
        } finally {
            await pool.end();
        }
    },
});
