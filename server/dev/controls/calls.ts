import type { ServerContext } from "../../src/context.ts";

import { Router } from "express";

import { fillCall, removeSimulatedGuests } from "../fixtures/calls.ts";

export function createCallControls(context: ServerContext): Router {
    const router = Router();
    router.get("/calls/latest", async (_request, response) => {
        const call = await context.database
            .selectFrom("calls")
            .select("id")
            .where("status", "=", "live")
            .orderBy("startedAt", "desc")
            .executeTakeFirst();
        response
            .status(call ? 200 : 404)
            .type("text")
            .send(call?.id);
    });
    router.post("/calls/:id/simulated-guests", async (request, response) => {
        await fillCall(context, request.params.id);
        response.sendStatus(204);
    });
    router.delete("/calls/:id/simulated-guests", async (request, response) => {
        await removeSimulatedGuests(context, request.params.id);
        response.sendStatus(204);
    });
    return router;
}
