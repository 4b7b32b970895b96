import type { RequestHandler } from "express";

import type { FileAccessPolicy } from "./api/file-access.ts";
import type { PersonalDataHandler } from "./api/personal-data.ts";
import type { RetentionRule } from "./api/retention.ts";
import type { RevocationListener } from "./api/revocation.ts";
import type { Route } from "./http/route.ts";
import type { JobHandler } from "./jobs/job.ts";
import type { EventChangeListener } from "./modules/calendar/index.ts";
import type { ConnectionListener } from "./realtime/connections.ts";
import type { ServerEvent } from "./realtime/events.ts";
import type { SocketHandler } from "./realtime/socket-handler.ts";
import type { SocketNamespace } from "./realtime/socket-namespace.ts";

/** Everything that one feature contributes to the server and to openapi.json. */
export interface ServerModule {
    routes?: Route[];
    /** Runs before every route of every module. */
    middleware?: RequestHandler;
    socketHandlers?: SocketHandler[];
    socketNamespace?: SocketNamespace;
    serverEvents?: ServerEvent[];
    jobHandlers?: JobHandler[];
    /** Runs for each authenticated socket, before its first event is handled. */
    onConnection?: ConnectionListener;
    /** Runs in the transaction of every change to a calendar event. */
    eventChangeListener?: EventChangeListener;
    /** The port on which `start` began to accept mail. */
    getSmtpPort?: () => number | undefined;
    /** The port on which `start` began to serve metrics. */
    getMetricsPort?: () => number | undefined;
    /** Decides who may read the files that the module's records reference. */
    fileAccessPolicy?: FileAccessPolicy;
    /** Exports and erases what the module stores about a member. */
    personalData?: PersonalDataHandler;
    retentionRules?: RetentionRule[];
    /** Takes part in every sign-out, device revocation and deactivation. */
    revocationListener?: RevocationListener;
    /** Starts timers and listeners. Operator commands create modules without starting them. */
    start?: () => Promise<void> | void;
    stop?: () => Promise<void> | void;
}
