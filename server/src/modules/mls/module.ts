import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { defineRoute } from "../../http/route.ts";
import { listDeviceKeys } from "./device-keys.ts";
import { deleteKeyPackages, getKeyPackageStatus, uploadKeyPackages } from "./key-packages.ts";
import {
    deviceIdsSchema,
    deviceKeySchema,
    keyPackageStatusSchema,
    keyPackageUploadSchema,
} from "./schemas.ts";

/** The device directory and the key packages. The groups belong to chat. */
export function createMlsModule(context: ServerContext): ServerModule {
    return {
        routes: [
            defineRoute({
                operationId: "getKeyPackageStatus",
                method: "get",
                path: "/mls/key-packages",
                summary: "Tell which key packages the calling device must upload",
                access: "member",
                input: {},
                output: keyPackageStatusSchema,
                handle: ({ caller }) => getKeyPackageStatus(context, caller),
            }),
            defineRoute({
                operationId: "uploadKeyPackages",
                method: "post",
                path: "/mls/key-packages",
                summary: "Publish key packages. The first one registers the device's signature key",
                access: "member",
                input: { body: keyPackageUploadSchema },
                output: z.void(),
                handle: ({ body, caller }) => uploadKeyPackages(context, caller, body),
            }),
            defineRoute({
                operationId: "listDeviceKeys",
                method: "post",
                path: "/mls/device-keys/query",
                summary: "Get the signature keys of devices of the org, including revoked ones",
                access: "member",
                input: { body: deviceIdsSchema },
                output: z.object({ devices: z.array(deviceKeySchema) }),
                handle: async ({ body, caller }) => ({
                    devices: await listDeviceKeys(context.database, caller.orgId, body.deviceIds),
                }),
            }),
        ],
        personalData: {
            tables: {
                mlsKeyPackages: { omissionReason: "Public keys, which revocation deletes." },
            },
        },
        revocationListener: {
            beforeCommit: (transaction, { deviceIds }) => deleteKeyPackages(transaction, deviceIds),
        },
    };
}
