import type { ServerContext } from "../../context.ts";
import type { BoundListener } from "../../http/listen.ts";
import type { ServerModule } from "../../server-module.ts";

import { createServer } from "node:http";

import express from "express";
import { collectDefaultMetrics, Registry } from "prom-client";

import { listenOnPort } from "../../http/listen.ts";
import { createRequestTimer, registerGauges } from "./collectors.ts";

/** Metrics have their own port, so that the public proxy never exposes them. */
export function createMetricsModule(context: ServerContext): ServerModule {
    if (context.config.METRICS_PORT === undefined) {
        return {};
    }
    const registry = new Registry();
    return {
        middleware: createRequestTimer(registry),
        portListener: {
            variableName: "METRICS_PORT",
            listen: (port) => serveMetrics(context, registry, port),
        },
    };
}

async function serveMetrics(
    context: ServerContext,
    registry: Registry,
    port: number,
): Promise<BoundListener> {
    collectDefaultMetrics({ register: registry });
    registerGauges(context, registry);
    const httpServer = createServer(
        express().get("/metrics", async (_request, response) => {
            response.type(registry.contentType).send(await registry.metrics());
        }),
    );
    const options = { host: context.config.HOST, port, variableName: "METRICS_PORT" };
    return {
        port: await listenOnPort(httpServer, options),
        close() {
            httpServer.close();
        },
    };
}
