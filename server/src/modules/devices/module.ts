import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { idParamsSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { createDeviceDataHandler } from "./personal-data.ts";
import { devicePageSchema } from "./schemas.ts";
import { listDevices, revokeDevice } from "./service.ts";

export function createDevicesModule(context: ServerContext): ServerModule {
    return {
        personalData: createDeviceDataHandler(context),
        routes: [
            defineRoute({
                operationId: "listDevices",
                method: "get",
                path: "/members/:id/devices",
                summary: "List the caller's devices or, for an admin, any member's",
                access: "member",
                input: { params: idParamsSchema, query: pageQuerySchema },
                output: devicePageSchema,
                handle: ({ caller, params, query }) =>
                    listDevices(context, caller, params.id, query),
            }),
            defineRoute({
                operationId: "revokeDevice",
                method: "delete",
                path: "/devices/:id",
                summary: "Sign a device out and make it erase its local data",
                access: "member",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => revokeDevice(context, caller, params.id),
            }),
        ],
    };
}
