import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineJob } from "../../jobs/job.ts";

export const rewrapJob = defineJob({ name: "keys.rewrap", payload: z.object({ orgId: idSchema }) });

export const maintenanceJob = defineJob({
    name: "keys.maintain",
    payload: z.object({}),
    schedule: "* * * * *",
});

export const tokenRenewalJob = defineJob({
    name: "keys.renew-tokens",
    payload: z.object({}),
    schedule: "41 * * * *",
});
