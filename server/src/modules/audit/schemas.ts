import { z } from "zod";

import { createPageSchema } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { auditActionSchema } from "./actions.ts";

const auditEntrySchema = z
    .object({
        id: idSchema,
        sequenceNumber: z.int(),
        action: z.string().describe("An AuditAction, unless the stored entry was altered"),
        actorId: idSchema.nullable(),
        targetId: idSchema,
        subjectId: idSchema.nullable(),
        at: timestampSchema,
        ip: z.string().nullable(),
    })
    .meta({ id: "AuditEntry" });

export const auditEntryPageSchema = createPageSchema(auditEntrySchema, "AuditEntryPage");

export const auditFilterSchema = z.object({
    userId: idSchema.optional().describe("Matches the actor and the affected member"),
    action: auditActionSchema.optional(),
    from: timestampSchema.optional().describe("Inclusive"),
    to: timestampSchema.optional().describe("Exclusive"),
});

export const auditVerificationSchema = z
    .object({
        checkedAt: timestampSchema,
        intactCount: z.int().describe("The number of entries before the first fault"),
        fault: z
            .object({ kind: z.enum(["altered", "missing"]), sequenceNumber: z.int() })
            .nullable(),
    })
    .meta({ id: "AuditVerification" });

export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditFilter = z.output<typeof auditFilterSchema>;
export type AuditVerification = z.output<typeof auditVerificationSchema>;
