import { z } from "zod";

import { errorCodeSchema } from "../../api/api-error.ts";
import { timestampSchema } from "../../api/schemas.ts";
import { serviceUrlSchema } from "../../http/outbound.ts";
import { defineServerEvent } from "../../realtime/events.ts";

const MAX_KEY_REFERENCE_LENGTH = 200;
const MAX_TRANSIT_TOKEN_LENGTH = 1000;

export const transitAccessSchema = z.object({
    serviceUrl: serviceUrlSchema,
    token: z
        .string()
        .trim()
        .max(MAX_TRANSIT_TOKEN_LENGTH)
        .regex(/^[!-~]+$/),
});

export const transitKeySchema = transitAccessSchema.extend({
    keyRef: z
        .string()
        .trim()
        .max(MAX_KEY_REFERENCE_LENGTH)
        .regex(/^(\w[\w.-]*\/)+keys\/\w[\w.-]*$/)
        .describe("[namespace/]mount/keys/name"),
});

const byokStatusSchema = z.enum(["none", "active", "unreachable"]).meta({ id: "ByokStatus" });

export const orgKeyStateSchema = z
    .object({
        byokStatus: byokStatusSchema,
        byokKeyRef: z.string().nullable(),
        serviceUrl: z.string().nullable(),
        lastVerifiedAt: timestampSchema.nullable().describe("The last successful verification"),
        failureCode: errorCodeSchema.nullable().describe("Why the key is unreachable"),
        rewrap: z
            .object({ remainingCount: z.int(), totalCount: z.int() })
            .nullable()
            .describe("Set while an earlier org key still wraps keys"),
    })
    .meta({ id: "OrgKeyState" });

export const byokStatusEvent = defineServerEvent(
    "byok:status",
    z.object({ byokStatus: byokStatusSchema }),
);

export type ByokStatus = z.output<typeof byokStatusSchema>;
export type OrgKeyState = z.output<typeof orgKeyStateSchema>;
export type TransitAccess = z.output<typeof transitAccessSchema>;
export type TransitKey = z.output<typeof transitKeySchema>;
