import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { definePublicRoute } from "../../http/route.ts";

/** Raise it, with the client's `API_VERSION`, for a change that released apps cannot handle. */
const MIN_API_VERSION = 1;

/** Apps of every version read this response, so its fields must never change or be removed. */
const serverInfoSchema = z
    .object({
        hasPushGateway: z.boolean(),
        minApiVersion: z.int().describe("An app with a lower API version must be updated"),
    })
    .meta({ id: "ServerInfo" });

export function createServerInfoModule({ config }: ServerContext): ServerModule {
    return {
        routes: [
            definePublicRoute({
                operationId: "getServerInfo",
                method: "get",
                path: "/server-info",
                summary: "Get the oldest supported API version and the optional services",
                input: {},
                output: serverInfoSchema,
                handle: () =>
                    Promise.resolve({
                        hasPushGateway: config.PUSH_GATEWAY_URL !== undefined,
                        minApiVersion: MIN_API_VERSION,
                    }),
            }),
        ],
    };
}
