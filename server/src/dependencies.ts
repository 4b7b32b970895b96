import type { Config } from "./config.ts";
import type { ServerDependencies } from "./context.ts";

import { pino } from "pino";

import { systemClock } from "./clock.ts";
import { createJanusMediaServer } from "./media/janus/janus-media-server.ts";
import { createMailDependencies } from "./modules/mail/index.ts";
import { createStorage } from "./storage/create-storage.ts";

export async function createDependencies(config: Config): Promise<ServerDependencies> {
    // PostgreSQL quotes row values in these fields of an error.
    const logger = pino({ level: config.LOG_LEVEL, redact: ["err.detail", "err.where"] });
    return {
        ...createMailDependencies(config),
        clock: systemClock,
        config,
        fetch,
        logger,
        mediaServer: createJanusMediaServer(config, logger),
        storage: await createStorage(config),
    };
}
