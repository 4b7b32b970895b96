import { z } from "zod";

import { idSchema, timestampSchema } from "../../api/schemas.ts";

/** Per device, beside the last-resort package. */
export const KEY_PACKAGE_COUNT = 10;
const MAX_KEY_PACKAGE_LENGTH = 1024;
const MAX_DEVICES_PER_REQUEST = 2000;

const keyPackageSchema = z.base64().max(MAX_KEY_PACKAGE_LENGTH);

export const keyPackageUploadSchema = z.object({
    keyPackages: z.array(keyPackageSchema).max(KEY_PACKAGE_COUNT),
    lastResortKeyPackage: keyPackageSchema.nullable(),
});

export const keyPackageStatusSchema = z
    .object({
        missingCount: z.int32(),
        needsLastResort: z.boolean(),
        expiresAt: timestampSchema.describe("The end of the lifetime for new key packages"),
        serverTime: timestampSchema,
    })
    .meta({ id: "KeyPackageStatus" });

export const deviceIdsSchema = z.object({
    deviceIds: z.array(idSchema).min(1).max(MAX_DEVICES_PER_REQUEST),
});

export const deviceKeySchema = z
    .object({ deviceId: idSchema, userId: idSchema, signatureKey: z.string() })
    .meta({ id: "DeviceKey" });

export type KeyPackageStatus = z.output<typeof keyPackageStatusSchema>;
export type KeyPackageUpload = z.output<typeof keyPackageUploadSchema>;
