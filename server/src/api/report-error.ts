import type { Logger } from "pino";

import { z } from "zod";

import { ApiError } from "./api-error.ts";

// 53100 is PostgreSQL's disk_full.
const fullDiskErrorSchema = z.object({ code: z.enum(["53100", "EDQUOT", "ENOSPC"]) });

/** Returns the error to send to the caller. An unexpected one is logged and its details are withheld. */
export function reportError(logger: Logger, error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    logger.error({ err: error }, "Unhandled error");
    return fullDiskErrorSchema.safeParse(error).success
        ? new ApiError("storage_full", "The server has no free disk space")
        : new ApiError("internal_error", "The server failed to process the request");
}
