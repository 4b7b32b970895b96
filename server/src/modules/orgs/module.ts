import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { emailSchema } from "../../api/schemas.ts";
import { definePublicRoute } from "../../http/route.ts";
import { createE2eDefaultRoute } from "./e2e-default.ts";
import { discoverySchema } from "./schemas.ts";
import { discoverOrg } from "./service.ts";

export function createOrgsModule(context: ServerContext): ServerModule {
    return {
        routes: [
            definePublicRoute({
                operationId: "discoverOrg",
                method: "post",
                path: "/auth/discover",
                summary: "Find the org and sign-in method for an address's domain",
                input: { body: z.object({ email: emailSchema }) },
                output: discoverySchema,
                handle: ({ body }) => discoverOrg(context.database, body.email),
            }),
            createE2eDefaultRoute(context),
        ],
    };
}
