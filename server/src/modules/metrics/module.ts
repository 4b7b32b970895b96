import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { createServer } from "node:http";

import express from "express";
import { collectDefaultMetrics, Registry } from "prom-client";

import { listenOnPort } from "../../http/listen.ts";
import { createRequestTimer, registerGauges } from "./collectors.ts";

/** Metrics have their own port, so that the public proxy never exposes them. */
export function createMetricsModule(context: ServerContext): ServerModule {
    const { HOST: host, METRICS_PORT: port } = context.config;
    if (port === undefined) {
        return {};
    }
    const registry = new Registry();
    const httpServer = createServer(
        express().get("/metrics", async (_request, response) => {
            response.type(registry.contentType).send(await registry.metrics());
        }),
    );

    let boundPort: number | undefined;
    return {
        middleware: createRequestTimer(registry),
        getMetricsPort: () => boundPort,
        async start() {
            collectDefaultMetrics({ register: registry });
            registerGauges(context, registry);
            boundPort = await listenOnPort(httpServer, {
                host,
                port,
                variableName: "METRICS_PORT",
            });
        },
        stop() {
            httpServer.close();
        },
    };
}
