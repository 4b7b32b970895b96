import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { exportAuditLog } from "./csv-export.ts";
import { createAuditDataHandler } from "./personal-data.ts";
import { listAuditEntries } from "./repository.ts";
import { auditEntryPageSchema, auditFilterSchema, auditVerificationSchema } from "./schemas.ts";
import { verifyAuditLog } from "./verification.ts";

export function createAuditModule(context: ServerContext): ServerModule {
    return {
        personalData: createAuditDataHandler(context),
        routes: [
            defineRoute({
                operationId: "listAuditEntries",
                method: "get",
                path: "/audit",
                summary: "List audit entries, newest first",
                access: "admin",
                input: { query: auditFilterSchema.extend(pageQuerySchema.shape) },
                output: auditEntryPageSchema,
                handle: ({ caller, query }) =>
                    listAuditEntries(context.database, caller.orgId, query),
            }),
            defineRoute({
                operationId: "exportAuditLog",
                method: "get",
                path: "/audit/export",
                summary: "Export audit entries as CSV",
                access: "admin",
                input: { query: auditFilterSchema },
                output: z.void(),
                produces: "text/csv",
                handle: ({ caller, query, response }) =>
                    exportAuditLog(context, caller, query, response.attachment("audit-log.csv")),
            }),
            defineRoute({
                operationId: "verifyAuditLog",
                method: "get",
                path: "/audit/verification",
                summary: "Verify the audit log's hash chain",
                access: "admin",
                input: {},
                output: auditVerificationSchema,
                handle: ({ caller }) => verifyAuditLog(context, caller.orgId),
            }),
        ],
    };
}
