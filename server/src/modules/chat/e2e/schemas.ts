import { z } from "zod";

import { deviceKeySchema } from "../../mls/index.ts";

const groupVersionSchema = z
    .object({ mlsGroupId: z.string(), epoch: z.int32() })
    .meta({ id: "MlsGroupVersion" });

const groupDeviceSchema = deviceKeySchema
    .extend({
        name: z.string(),
        hasLeaf: z.boolean().describe("False also if its leaf must be removed and added again"),
    })
    .meta({ id: "MlsGroupDevice" });

export const groupSchema = z
    .object({
        version: groupVersionSchema.nullable().describe("Null until the first commit"),
        lastSequenceNumber: z.int32(),
        devices: z.array(groupDeviceSchema).describe("The active devices of the channel's members"),
    })
    .meta({ id: "MlsGroup" });

export const newCommitSchema = z.object({
    baseVersion: groupVersionSchema
        .nullable()
        .describe("The version that the commit continues, or that a new group replaces"),
    commit: z.base64(),
    groupInfo: z.base64(),
    welcome: z.base64().nullable(),
});

export const groupInfoQuerySchema = z.object({
    sequenceNumber: z.coerce
        .number()
        .pipe(z.int32())
        .optional()
        .describe("A commit that has a Welcome. The default is the newest commit"),
});

export const groupInfoSchema = z
    .object({ sequenceNumber: z.int32(), groupInfo: z.string(), welcome: z.string().nullable() })
    .meta({ id: "MlsGroupInfo" });

export type Group = z.output<typeof groupSchema>;
export type GroupDevice = z.output<typeof groupDeviceSchema>;
export type GroupInfo = z.output<typeof groupInfoSchema>;
export type NewCommit = z.output<typeof newCommitSchema>;
