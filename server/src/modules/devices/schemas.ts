import { z } from "zod";

import { createPageSchema } from "../../api/pagination.ts";
import { idSchema, textSchema, timestampSchema } from "../../api/schemas.ts";

const MAX_DEVICE_NAME_LENGTH = 255;

export const deviceIdentitySchema = z.object({
    deviceName: textSchema.min(1).max(MAX_DEVICE_NAME_LENGTH),
    deviceId: idSchema.optional().describe("Ignored if it is revoked or belongs to another member"),
    deviceOwnerId: idSchema
        .optional()
        .describe("If this is the member, a deviceId that a restore has lost is registered again"),
});

const deviceSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        createdAt: timestampSchema,
        lastActiveAt: timestampSchema,
    })
    .meta({ id: "Device" });

export const devicePageSchema = createPageSchema(deviceSchema, "DevicePage");

export type Device = z.output<typeof deviceSchema>;
export type DeviceIdentity = z.output<typeof deviceIdentitySchema>;
