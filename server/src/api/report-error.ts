import type { Logger } from "pino";

import { ApiError } from "./api-error.ts";

/** Returns the error to send to the caller. An unexpected one is logged and its details are withheld. */
export function reportError(logger: Logger, error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    logger.error({ err: error }, "Unhandled error");
    return new ApiError("internal_error", "The server failed to process the request");
}
