// These functions use their own database connection: call them outside transactions.
import type { ServerContext } from "../../context.ts";

import { createHmac } from "node:crypto";

import { RateLimiterPostgres } from "rate-limiter-flexible";

import { ApiError } from "../../api/api-error.ts";
import { deriveKey } from "../../crypto/aes-gcm.ts";

export interface RateLimit {
    maxCount: number;
    name: string;
    windowMs: number;
}

/** Counts one attempt for `key`, and throws `rate_limited` when it exceeds `limit.maxCount`. */
export async function enforceRateLimit(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<void> {
    if ((await countAttempt(context, limit, key)) > limit.maxCount) {
        throw new ApiError(
            "rate_limited",
            `${limit.name} exceeds maxCount ${limit.maxCount} in windowMs ${limit.windowMs}`,
        );
    }
}

/** Returns the number of attempts in the current window, including this one. */
export async function countAttempt(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<number> {
    const { consumedPoints } = await createLimiter(context, limit).penalty(hashKey(context, key));
    return consumedPoints;
}

export async function getAttemptCount(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<number> {
    const state = await createLimiter(context, limit).get(hashKey(context, key));
    return state?.consumedPoints ?? 0;
}

export async function resetRateLimit(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<void> {
    await createLimiter(context, limit).delete(hashKey(context, key));
}

function createLimiter({ pool }: ServerContext, limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
        clearExpiredByTimeout: false,
        duration: limit.windowMs / 1000,
        keyPrefix: limit.name,
        points: limit.maxCount,
        storeClient: pool,
        storeType: "pool",
        tableCreated: true,
        tableName: "rate_limits",
    });
}

/** Keys contain e-mail and IP addresses, which must not be readable in the table. */
function hashKey({ config }: ServerContext, key: string): string {
    return createHmac("sha256", deriveKey(config.MASTER_KEY, "rate-limits"))
        .update(key)
        .digest("base64url");
}
