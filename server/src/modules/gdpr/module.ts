import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { defineJob, defineJobHandler } from "../../jobs/job.ts";
import { erasureJob, runErasure } from "./erasure.ts";
import { exportJob, runExport } from "./export-job.ts";
import { createArchivePolicy, deleteExpiredExports, deleteMemberExport } from "./exports.ts";
import { applyRetentionPolicy, enqueueRetentionJobs, retentionJob } from "./retention.ts";
import { createGdprRoutes } from "./routes.ts";

const expiryJob = defineJob({
    name: "delete-expired-data",
    payload: z.object({}),
    schedule: "40 * * * *",
});

/** Runs the export, erasure and retention code that the other modules contribute. */
export function createGdprModule(context: ServerContext): ServerModule {
    return {
        routes: createGdprRoutes(context),
        jobHandlers: [
            defineJobHandler(exportJob, ({ id }, { isLastAttempt }) =>
                runExport(context, id, isLastAttempt),
            ),
            defineJobHandler(erasureJob, (subject) => runErasure(context, subject)),
            defineJobHandler(retentionJob, ({ orgId }) => applyRetentionPolicy(context, orgId)),
            defineJobHandler(expiryJob, async () => {
                await deleteExpiredExports(context);
                await enqueueRetentionJobs(context);
            }),
        ],
        fileAccessPolicy: createArchivePolicy(context),
        personalData: {
            tables: {
                memberErasures: {
                    omissionReason: "A row concerns an erased member.",
                    keepReason: "The row records that the erasure completed.",
                },
                memberExports: { omissionReason: "The row describes this archive." },
            },
            eraseData: ({ userId }) => deleteMemberExport(context, userId),
        },
    };
}
