import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { defineJob, defineJobHandler } from "../../jobs/job.ts";

const cleanupJob = defineJob({
    name: "rate-limits.cleanup",
    payload: z.object({}),
    schedule: "17 * * * *",
});

export function createRateLimitsModule({ database }: ServerContext): ServerModule {
    return {
        jobHandlers: [
            defineJobHandler(cleanupJob, async () => {
                // rate-limiter-flexible writes `expire` from the system time, not from `Clock`.
                await database.deleteFrom("rateLimits").where("expire", "<", Date.now()).execute();
            }),
        ],
    };
}
