import type { ServerContext } from "../../context.ts";

import { z } from "zod";

import { defineJob } from "../../jobs/job.ts";
import { changeEvent } from "./change-event.ts";

export const expansionJob = defineJob({
    name: "calendar.expand-series",
    payload: z.object({}),
    schedule: "23 2 * * *",
});

/** Extends the stored occurrences of running series. One that fails stays due for the next run. */
export async function expandDueSeries(context: ServerContext): Promise<void> {
    const dueEvents = await context.database
        .selectFrom("events")
        .select(["id as eventId", "orgId"])
        .where("nextExpansionAt", "<=", context.clock.now())
        .execute();
    for (const target of dueEvents) {
        try {
            await changeEvent(context, { ...target, actorId: null }, (current) => current);
        } catch (error) {
            context.logger.warn({ ...target, err: error }, "Expanding a series failed");
        }
    }
}
