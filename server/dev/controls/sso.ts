import type { ServerContext } from "../../src/context.ts";

import { Router } from "express";
import { z } from "zod";

import { authorizationRequestSchema } from "../../src/modules/sso/schemas.ts";
import { authorizeAtProvider, enableSsoFixture } from "../fixtures/sso.ts";

export function createSsoControls(context: ServerContext): Router {
    const router = Router();
    router.post("/orgs/:orgId/sso", async (request, response) => {
        await enableSsoFixture(context, request.params.orgId);
        response.sendStatus(204);
    });
    router.post("/sso/authorize", async (request, response) => {
        const authorizationRequest = authorizationRequestSchema.parse(request.body);
        const email = z.string().parse(authorizationRequest.parameters.login_hint);
        response.json(await authorizeAtProvider(authorizationRequest, { email }));
    });
    return router;
}
