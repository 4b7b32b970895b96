import type { z } from "zod";

/** Job rows are readable in the database, so a payload holds only ids and ciphertext. */
export interface Job<Payload extends object = object> {
    name: string;
    payload: z.ZodType<Payload>;
    /** A cron expression in UTC. A scheduled run receives the payload `{}`. */
    schedule?: string;
    /** How often a failed run is repeated, with exponential backoff. */
    retryLimit?: number;
    /** Allows a run to take hours instead of 15 minutes. */
    isLongRunning?: boolean;
}

interface JobAttempt {
    isLastAttempt: boolean;
}

export interface JobHandler {
    job: Job;
    handle: (payload: unknown, attempt: JobAttempt) => Promise<void>;
}

export function defineJob<Payload extends object>(job: Job<Payload>): Job<Payload> {
    return job;
}

/** A job runs at least once, so `handle` must be idempotent. */
export function defineJobHandler<Payload extends object>(
    job: Job<Payload>,
    handle: (payload: Payload, attempt: JobAttempt) => Promise<void>,
): JobHandler {
    return { job, handle: (payload, attempt) => handle(job.payload.parse(payload), attempt) };
}
