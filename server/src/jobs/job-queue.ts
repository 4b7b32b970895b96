import type { Logger } from "pino";

import type { Database } from "../database/database.ts";
import type { Job, JobHandler } from "./job.ts";

import { fromKysely, PgBoss } from "pg-boss";

const DEFAULT_RETRY_LIMIT = 30;
const FIRST_RETRY_DELAY_SECONDS = 2;
const MAX_RETRY_DELAY_SECONDS = 3600;
const POLLING_INTERVAL_SECONDS = 5;
const MAX_CONNECTION_COUNT = 4;
/** The heartbeat lets another process repeat the run of a crashed one before it expires. */
const LONG_RUNNING_OPTIONS = { expireInSeconds: 5 * 3600, heartbeatSeconds: 120 };

export interface JobQueue {
    /** Pass the transaction of the action that causes the job, so that both commit together. */
    enqueue: <Payload extends object>(
        transaction: Database,
        job: Job<Payload>,
        payload: NoInfer<Payload>,
        options?: { startAfter?: Date },
    ) => Promise<void>;
    createQueues: (handlers: JobHandler[]) => Promise<void>;
    startWorkers: (handlers: JobHandler[]) => Promise<void>;
    /** Waits for running jobs. */
    stop: () => Promise<void>;
}

export async function connectJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
    const boss = new PgBoss({
        connectionString: databaseUrl,
        max: MAX_CONNECTION_COUNT,
        useListenNotify: true,
    });
    boss.on("error", (error) => {
        logger.error({ reason: error.message }, "The job queue failed");
    });
    await boss.start();

    async function startWorker({ handle, job }: JobHandler): Promise<void> {
        const options = {
            burstWhenBatchFull: true,
            notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
        };
        await boss.work(job.name, options, async (runs) => {
            for (const { data, retryCount } of runs) {
                try {
                    await handle(data, { isLastAttempt: retryCount >= getRetryLimit(job) });
                } catch (error) {
                    logger.error({ err: error, jobName: job.name, retryCount }, "A job failed");
                    throw error;
                }
            }
        });
        if (job.schedule !== undefined) {
            await boss.schedule(job.name, job.schedule, {});
        }
    }

    return {
        async enqueue(transaction, job, payload, options) {
            await boss.send(job.name, payload, {
                ...options,
                db: fromKysely(transaction.withoutPlugins()),
            });
        },
        async createQueues(handlers) {
            for (const { job } of handlers) {
                const options = {
                    notify: true,
                    retryBackoff: true,
                    retryDelay: FIRST_RETRY_DELAY_SECONDS,
                    retryDelayMax: MAX_RETRY_DELAY_SECONDS,
                    retryLimit: getRetryLimit(job),
                    ...(job.isLongRunning && LONG_RUNNING_OPTIONS),
                };
                await boss.createQueue(job.name, options);
                // An earlier release can have created the queue with other options.
                await boss.updateQueue(job.name, options);
            }
        },
        async startWorkers(handlers) {
            await Promise.all(handlers.map(startWorker));
        },
        stop: () => boss.stop(),
    };
}

/** The next scheduled run replaces a retry. */
function getRetryLimit(job: Job): number {
    return job.retryLimit ?? (job.schedule === undefined ? DEFAULT_RETRY_LIMIT : 0);
}
