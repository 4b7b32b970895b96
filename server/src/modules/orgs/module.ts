import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { emailSchema } from "../../api/schemas.ts";
import { definePublicRoute } from "../../http/route.ts";
import { discoverySchema } from "./schemas.ts";
import { discoverOrg } from "./service.ts";

export function createOrgsModule({ database }: ServerContext): ServerModule {
    return {
        routes: [
            definePublicRoute({
                operationId: "discoverOrg",
                method: "post",
                path: "/auth/discover",
                summary: "Find the org and sign-in method for an address's domain",
                input: { body: z.object({ email: emailSchema }) },
                output: discoverySchema,
                handle: ({ body }) => discoverOrg(database, body.email),
            }),
        ],
    };
}
