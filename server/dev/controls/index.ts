import type { ServerContext } from "../../src/context.ts";
import type { AdjustableClock } from "../adjustable-clock.ts";
import type { FakeServices } from "../services/index.ts";

import express, { Router } from "express";

import { createAccountControls } from "./accounts.ts";
import { createCallControls } from "./calls.ts";
import { createChatControls } from "./chat.ts";
import { createClockControls } from "./clock.ts";
import { createKeyServiceControls } from "./key-service.ts";
import { createSsoControls } from "./sso.ts";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

/** Routes under /dev, for tests in other processes and for the preview's panel. */
export function createControlRouter(
    context: ServerContext,
    clock: AdjustableClock,
    services: FakeServices,
): Router {
    const router = Router();
    router.use((request, response, next) => {
        // The dev server listens on the local network so that phones can reach it.
        if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? "")) {
            next();
        } else {
            response.sendStatus(403);
        }
    });
    router.use(express.json({ limit: "10mb" }));
    router.use(createClockControls(clock));
    router.use(createAccountControls(context));
    router.use(createKeyServiceControls(services.keyService));
    router.use(createChatControls(context));
    router.use(createCallControls(context));
    router.use(createSsoControls(context));
    return router;
}
