import type { Express, RequestHandler } from "express";
import type { Logger } from "pino";

import type { Authenticator } from "../api/caller.ts";
import type { Route } from "./route.ts";

import express from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";

import { ApiError } from "../api/api-error.ts";
import { createErrorHandler } from "./error-handler.ts";

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

interface AppOptions {
    authenticator: Authenticator;
    logger: Logger;
    middleware: RequestHandler[];
    routes: Route[];
    trustedProxyCount: number;
}

export function createApp({
    authenticator,
    logger,
    middleware,
    routes,
    trustedProxyCount,
}: AppOptions): Express {
    const app = express();
    app.set("trust proxy", trustedProxyCount);
    app.set("etag", false);
    app.use(helmet(), ...middleware);
    app.use((_request, response, next) => {
        // The phone's HTTP cache is not encrypted.
        response.set("Cache-Control", "no-store");
        next();
    });
    app.use(
        pinoHttp({
            logger,
            // Headers carry tokens, and query strings carry search terms.
            serializers: {
                req: ({ method, url }: { method: string; url: string }) => ({
                    method,
                    path: url.split("?")[0],
                }),
                res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
            },
        }),
    );
    app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

    for (const route of routes) {
        app[route.method](route.path, async (request, response) => {
            const output = await route.execute(request, response, authenticator);
            if (output !== undefined) {
                response.json(output);
            } else if (route.produces === undefined) {
                response.status(204).end();
            }
        });
    }

    app.use((request) => {
        throw new ApiError("not_found", `No ${request.method} route matches the path`);
    });
    app.use(createErrorHandler(logger));
    return app;
}
