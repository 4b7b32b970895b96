import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { sql } from "kysely";
import { z } from "zod";

import { definePublicRoute } from "../../http/route.ts";

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });
const HEALTHY = { status: "ok" } as const;

export function createHealthModule(context: ServerContext): ServerModule {
    return {
        routes: [
            definePublicRoute({
                operationId: "getHealth",
                method: "get",
                path: "/health",
                summary: "Check that the process is running",
                input: {},
                output: healthSchema,
                handle: () => Promise.resolve(HEALTHY),
            }),
            definePublicRoute({
                operationId: "getReadiness",
                method: "get",
                path: "/ready",
                summary: "Check that the process reaches its database",
                input: {},
                output: healthSchema,
                async handle() {
                    await sql`SELECT 1`.execute(context.database);
                    return HEALTHY;
                },
            }),
        ],
    };
}
