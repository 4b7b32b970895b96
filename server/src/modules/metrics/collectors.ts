import type { RequestHandler } from "express";
import type { Registry } from "prom-client";

import type { ServerContext } from "../../context.ts";

import { Gauge, Histogram } from "prom-client";
import { z } from "zod";

// The label is the route's pattern. A request's own path would put ids into the metrics.
const routeSchema = z.object({ path: z.string() }).catch({ path: "unmatched" });

export function createRequestTimer(registry: Registry): RequestHandler {
    const histogram = new Histogram({
        name: "kontor_http_request_duration_seconds",
        help: "Time from the start of a request to the end of its response",
        labelNames: ["method", "route", "status"],
        registers: [registry],
    });
    return (request, response, next) => {
        const stopTimer = histogram.startTimer({ method: request.method });
        response.on("close", () => {
            stopTimer({
                route: routeSchema.parse(request.route).path,
                status: response.statusCode,
            });
        });
        next();
    };
}

export function registerGauges({ pool, realtime }: ServerContext, registry: Registry): void {
    new Gauge({
        name: "kontor_connected_devices",
        help: "Member sockets that are connected to this process",
        registers: [registry],
        collect() {
            this.set([...realtime.getLocalSockets()].length);
        },
    });
    new Gauge({
        name: "kontor_waiting_queries",
        help: "Queries that wait for a free PostgreSQL connection",
        registers: [registry],
        collect() {
            this.set(pool.waitingCount);
        },
    });
}
