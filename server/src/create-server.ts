import type { Express } from "express";
import type { Server } from "node:http";

import type { ServerContext, ServerDependencies } from "./context.ts";
import type { SessionConnection } from "./database/session-connection.ts";
import type { BoundListener, PortVariable } from "./http/listen.ts";
import type { ServerModule } from "./server-module.ts";

import { EventEmitter } from "node:events";

import { connectPool, createDatabase } from "./database/database.ts";
import { assertRestoreConfirmed } from "./database/identity.ts";
import { assertMigrated } from "./database/migrations.ts";
import { acquireProcessLock } from "./database/process-lock.ts";
import { collectHooks } from "./hooks/module-hooks.ts";
import { createApp } from "./http/create-app.ts";
import { createHttpServer, drainHttpServer } from "./http/http-server.ts";
import { listenOnPort } from "./http/listen.ts";
import { connectJobQueue } from "./jobs/job-queue.ts";
import { createModules } from "./modules/index.ts";
import { assertMasterKeyMatches, createKeyRing } from "./modules/keys/index.ts";
import { createAuthenticator } from "./modules/sessions/index.ts";
import { acceptConnections } from "./realtime/connections.ts";
import { connectProcessRelay } from "./realtime/process-relay.ts";
import { createProcessSignals } from "./realtime/process-signals.ts";
import { createRealtime } from "./realtime/realtime.ts";
import { createSocketServer } from "./realtime/socket-server.ts";

export type BoundPorts = Partial<Record<PortVariable, number>> & { PORT: number };

export interface KontorServer {
    app: Express;
    context: ServerContext;
    modules: ServerModule[];
    /** Serves `rootApp`, which is `app` or an application that mounts it. */
    start: (rootApp: Express) => Promise<BoundPorts>;
    /** Finishes running requests and jobs, then releases all connections. */
    stop: () => Promise<void>;
    /** After `start`: rejects if another process took the database while this one was disconnected. */
    waitForLockLoss: () => Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<KontorServer> {
    const { config, logger } = dependencies;
    const pool = await connectPool(config.DATABASE_URL, logger);
    const database = createDatabase(pool);
    try {
        await assertMigrated(database);
        await assertMasterKeyMatches(database, config);
    } catch (error) {
        await pool.end();
        throw error;
    }

    const io = createSocketServer();
    const localSignals = new EventEmitter();
    const onSignal = (topic: string, recordId: string) => localSignals.emit(topic, recordId);
    const relay = config.MULTI_PROCESS
        ? await connectProcessRelay(io, { config, logger, onSignal, pool })
        : undefined;
    const context: ServerContext = {
        ...dependencies,
        // The modules need the context, so their hooks are added below.
        ...collectHooks([]),
        database,
        jobs: await connectJobQueue(config.DATABASE_URL, logger),
        keyRing: createKeyRing(() => context),
        pool,
        processSignals: createProcessSignals(localSignals, relay),
        realtime: createRealtime(io, relay?.sendMessage),
    };

    const modules = createModules(context);
    Object.assign(context, collectHooks(modules));
    const jobHandlers = modules.flatMap((module) => module.jobHandlers ?? []);
    await context.jobs.createQueues(jobHandlers);

    const transportOptions = {
        authenticator: createAuthenticator(context),
        logger,
        trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    };
    const app = createApp({
        ...transportOptions,
        middleware: modules.flatMap((module) => module.middleware ?? []),
        routes: modules.flatMap((module) => module.routes ?? []),
    });
    acceptConnections(io, {
        ...transportOptions,
        connectionListeners: modules.flatMap((module) => module.onConnection ?? []),
        handlers: modules.flatMap((module) => module.socketHandlers ?? []),
    });
    for (const namespace of modules.flatMap((module) => module.socketNamespace ?? [])) {
        namespace.acceptConnections(io.of(namespace.path));
    }

    const portListeners = modules.flatMap((module) => module.portListener ?? []);
    const boundListeners: BoundListener[] = [];
    let httpServer: Server | undefined;
    let processLock: SessionConnection | undefined;
    return {
        app,
        context,
        modules,
        async start(rootApp) {
            await assertRestoreConfirmed(database);
            processLock = await acquireProcessLock(config, logger);
            httpServer = createHttpServer(rootApp);
            io.attach(httpServer);
            for (const module of modules) {
                await module.start?.();
            }
            const ports: Partial<BoundPorts> = {};
            for (const { listen, variableName } of portListeners) {
                const port = config[variableName];
                if (port !== undefined) {
                    const listener = await listen(port);
                    boundListeners.push(listener);
                    ports[variableName] = listener.port;
                }
            }
            await context.jobs.startWorkers(jobHandlers);
            const options = { host: config.HOST, port: config.PORT, variableName: "PORT" };
            return { ...ports, PORT: await listenOnPort(httpServer, options) };
        },
        async stop() {
            if (httpServer) {
                await drainHttpServer(httpServer, () => io.close());
                for (const listener of boundListeners) {
                    await listener.close();
                }
                for (const module of modules) {
                    await module.stop?.();
                }
            }
            await context.jobs.stop();
            context.mediaServer.close();
            await relay?.close();
            await processLock?.close();
            await pool.end();
        },
        async waitForLockLoss() {
            if (processLock) {
                throw await processLock.failure;
            }
        },
    };
}
