import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { acceptFailover } from "../../database/identity.ts";
import { defineJob, defineJobHandler } from "../../jobs/job.ts";

const failoverJob = defineJob({
    name: "accept-database-failover",
    payload: z.object({}),
    schedule: "* * * * *",
});

/** Lets the next start succeed without `confirm-restore` after a failover of PostgreSQL. */
export function createFailoverModule({ database }: ServerContext): ServerModule {
    return { jobHandlers: [defineJobHandler(failoverJob, () => acceptFailover(database))] };
}
