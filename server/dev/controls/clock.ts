import type { AdjustableClock } from "../adjustable-clock.ts";

import { Router } from "express";
import { z } from "zod";

const advanceSchema = z.object({ milliseconds: z.int().positive() });

export function createClockControls(clock: AdjustableClock): Router {
    return Router().post("/clock/advance", (request, response) => {
        clock.advance(advanceSchema.parse(request.body).milliseconds);
        response.sendStatus(204);
    });
}
