import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { resourceChangedEvent, sessionEndedEvent } from "../../realtime/events.ts";
import { createSessionRoutes } from "./routes.ts";
import { closeExpiredSockets, createRenewalHandler } from "./socket-expiry.ts";

const EXPIRY_CHECK_INTERVAL_MS = 2000;

export function createSessionsModule(context: ServerContext): ServerModule {
    let expiryTimer: NodeJS.Timeout | undefined;
    return {
        personalData: {
            tables: { sessions: { omissionReason: "A row only groups token hashes." } },
        },
        routes: createSessionRoutes(context),
        socketHandlers: [createRenewalHandler(context)],
        serverEvents: [resourceChangedEvent, sessionEndedEvent],
        start() {
            expiryTimer = setInterval(closeExpiredSockets, EXPIRY_CHECK_INTERVAL_MS, context);
        },
        stop() {
            clearInterval(expiryTimer);
        },
    };
}
