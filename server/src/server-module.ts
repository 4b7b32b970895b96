import type { RequestHandler } from "express";

import type { ModuleHooks } from "./hooks/module-hooks.ts";
import type { PortListener } from "./http/listen.ts";
import type { Route } from "./http/route.ts";
import type { JobHandler } from "./jobs/job.ts";
import type { ConnectionListener } from "./realtime/connections.ts";
import type { ServerEvent } from "./realtime/events.ts";
import type { SocketHandler } from "./realtime/socket-handler.ts";
import type { SocketNamespace } from "./realtime/socket-namespace.ts";

/** Everything that one feature contributes to the server and to openapi.json. */
export interface ServerModule extends ModuleHooks {
    routes?: Route[];
    /** Runs before every route of every module. */
    middleware?: RequestHandler;
    socketHandlers?: SocketHandler[];
    socketNamespace?: SocketNamespace;
    serverEvents?: ServerEvent[];
    jobHandlers?: JobHandler[];
    /** Runs for each authenticated socket, before its first event is handled. */
    onConnection?: ConnectionListener;
    portListener?: PortListener;
    /** Starts timers. Operator commands create modules without starting them. */
    start?: () => Promise<void> | void;
    stop?: () => Promise<void> | void;
}
