import type { ClientErrorCode } from "./api-error";

import { getErrorCode } from "./api-error";

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** The session codes are included because queued work survives an expired session. */
const TRANSIENT_CODES = new Set<ClientErrorCode>([
    "network_error",
    "timeout",
    "internal_error",
    "rate_limited",
    "org_key_unavailable",
    "stale_epoch",
    "storage_full",
    "token_expired",
    "session_expired",
    "unauthenticated",
]);

/** Whether the same request can succeed later without a change by the member. */
export function isTransientError(error: unknown): boolean {
    return TRANSIENT_CODES.has(getErrorCode(error));
}

/** Exponential backoff. The jitter spreads the clients' retries after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return (maxDelayMs * (1 + Math.random())) / 2;
}
