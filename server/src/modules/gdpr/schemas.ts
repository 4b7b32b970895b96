import { z } from "zod";

import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { fileInfoSchema } from "../files/index.ts";

const MAX_RETENTION_DAYS = 36_525;

export const exportStateSchema = z.object({
    latestExport: z
        .object({
            status: z.enum(["running", "ready", "failed"]),
            progressPercent: z.int(),
            // The size limit of uploads does not apply.
            archive: fileInfoSchema.extend({ sizeBytes: z.int() }).nullable(),
            expiresAt: timestampSchema,
        })
        .meta({ id: "MemberExport" })
        .nullable(),
});

export const erasureStateSchema = z
    .object({ heirId: idSchema, completedAt: timestampSchema.nullable() })
    .meta({ id: "MemberErasure" });

const periodSchema = z.int().min(1).max(MAX_RETENTION_DAYS).nullable();

export const retentionPolicySchema = z
    .object({ messageDays: periodSchema, mailDays: periodSchema, trashDays: periodSchema })
    .meta({ id: "RetentionPolicy" });

export const retentionStateSchema = retentionPolicySchema
    .extend({ serverTime: timestampSchema.describe("Devices count the periods from this time") })
    .meta({ id: "RetentionState" });

export const expiredCountsSchema = z
    .object({ messageCount: z.int(), mailCount: z.int(), trashCount: z.int() })
    .meta({ id: "ExpiredCounts" });

export type ErasureState = z.output<typeof erasureStateSchema>;
export type ExpiredCounts = z.output<typeof expiredCountsSchema>;
export type ExportState = z.output<typeof exportStateSchema>;
export type RetentionPolicy = z.output<typeof retentionPolicySchema>;
