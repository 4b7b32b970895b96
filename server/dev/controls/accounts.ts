import type { ServerContext } from "../../src/context.ts";

import { Router } from "express";

import {
    createMemberFixture,
    createOrgFixture,
    memberOptionsSchema,
} from "../fixtures/accounts.ts";

export function createAccountControls(context: ServerContext): Router {
    const router = Router();
    router.post("/orgs", async (_request, response) => {
        response.json(await createOrgFixture(context));
    });
    router.post("/orgs/:orgId/members", async (request, response) => {
        const options = memberOptionsSchema.parse(request.body ?? {});
        response.json(await createMemberFixture(context, request.params.orgId, options));
    });
    return router;
}
