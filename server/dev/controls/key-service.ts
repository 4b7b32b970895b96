import type { FakeKeyService } from "../services/key-service.ts";

import { Router } from "express";
import { z } from "zod";

const stateSchema = z.object({ state: z.enum(["available", "revoked"]) });

export function createKeyServiceControls(keyService: FakeKeyService): Router {
    return Router().put("/keys/:name", (request, response) => {
        keyService.getKey(request.params.name).state = stateSchema.parse(request.body).state;
        response.sendStatus(204);
    });
}
