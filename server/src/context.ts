import type { Pool } from "pg";
import type { Logger } from "pino";

import type { Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import type { Database } from "./database/database.ts";
import type { HookRegistry } from "./hooks/module-hooks.ts";
import type { Fetch } from "./http/outbound.ts";
import type { JobQueue } from "./jobs/job-queue.ts";
import type { MediaServer } from "./media/media-server.ts";
import type { KeyRing } from "./modules/keys/index.ts";
import type { MailDependencies } from "./modules/mail/index.ts";
import type { ProcessSignals } from "./realtime/process-signals.ts";
import type { Realtime } from "./realtime/realtime.ts";
import type { ObjectStorage } from "./storage/object-storage.ts";

/** What an entry point hands to `createServer`. The dev entry passes its stand-ins here. */
export interface ServerDependencies extends MailDependencies {
    clock: Clock;
    config: Config;
    /** Call it through http/outbound.ts. */
    fetch: Fetch;
    logger: Logger;
    mediaServer: MediaServer;
    storage: ObjectStorage;
}

/** The first parameter of every module factory and service function. */
export interface ServerContext extends HookRegistry, ServerDependencies {
    database: Database;
    jobs: JobQueue;
    keyRing: KeyRing;
    /** The pool behind `database`, for named prepared statements and libraries that take one. */
    pool: Pool;
    processSignals: ProcessSignals;
    realtime: Realtime;
}
