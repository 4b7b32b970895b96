import type { Environment } from "../src/config.ts";
import type { KontorServer } from "../src/create-server.ts";
import type { AdjustableClock } from "./adjustable-clock.ts";

import cors from "cors";
import express from "express";

import { createServer } from "../src/create-server.ts";
import { createDependencies } from "../src/dependencies.ts";
import { createAdjustableClock } from "./adjustable-clock.ts";
import { createDevConfig } from "./config.ts";
import { createControlRouter } from "./controls/index.ts";
import { prepareDatabase } from "./databases.ts";

export interface DevServer extends Pick<KontorServer, "context" | "modules" | "stop"> {
    clock: AdjustableClock;
    url: string;
}

/** Starts the real server with the development stand-ins. The dev entry and all tests use it. */
export async function startDevServer(environment: Environment): Promise<DevServer> {
    const config = createDevConfig(environment);
    await prepareDatabase(config.DATABASE_URL);

    const clock = createAdjustableClock();
    const server = await createServer({ ...createDependencies(config), clock });

    const rootApp = express();
    // The browser preview is served from another origin. Phones do not apply CORS.
    rootApp.use(cors({ exposedHeaders: "*", maxAge: 600 }));
    rootApp.use("/dev", createControlRouter(server.context, clock));
    rootApp.use(server.app);
    const port = await server.start(rootApp);

    return { ...server, clock, url: `http://127.0.0.1:${port}` };
}
