import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { z } from "zod";

import { ApiError } from "../api/api-error.ts";
import { reportError } from "../api/report-error.ts";

// Express and its body parser signal malformed requests with a 4xx `status` property.
const parserErrorSchema = z.object({ status: z.number().min(400).max(499) });

// The errors of a request or response stream whose client has closed the connection.
const disconnectErrorSchema = z.object({
    code: z.enum(["ECONNRESET", "ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"]),
});

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    // Express identifies an error handler by its four parameters.
    return (error: unknown, request, response, _next) => {
        if (response.destroyed && disconnectErrorSchema.safeParse(error).success) {
            return;
        }
        const { code, message, status } = reportError(logger, translateParserError(error));
        if (response.headersSent) {
            // Only a closed connection can tell the client that a streamed body is incomplete.
            response.destroy();
            return;
        }
        // A partly read body would block the connection. `resume` has no effect during an iteration.
        request.on("data", () => undefined);
        response.status(status).type("json").json({ code, message });
    };
}

function translateParserError(error: unknown): unknown {
    const { data } = parserErrorSchema.safeParse(error);
    if (error instanceof ApiError || data === undefined) {
        return error;
    }
    return data.status === 413
        ? new ApiError("payload_too_large", "The request body exceeds the size limit")
        : new ApiError("invalid_request", "The request path or body cannot be decoded");
}
