import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";
import { z } from "zod";

import { defineJob, defineJobHandler } from "../../src/jobs/job.ts";
import { startTestServer } from "../support/test-server.ts";

const { database, jobs } = (await startTestServer()).context;

async function startRecordingWorker() {
    const job = defineJob({ name: randomUUID(), payload: z.object({ itemIndex: z.number() }) });
    const itemIndexes: number[] = [];
    const handler = defineJobHandler(job, ({ itemIndex }) => {
        itemIndexes.push(itemIndex);
        return Promise.resolve();
    });
    await jobs.createQueues([handler]);
    await jobs.startWorkers([handler]);
    return { itemIndexes, job };
}

test("runs a job only when its transaction commits", async () => {
    const { itemIndexes, job } = await startRecordingWorker();
    const abortedTransaction = await database.startTransaction().execute();
    await jobs.enqueue(abortedTransaction, job, { itemIndex: 1 });
    await abortedTransaction.rollback().execute();

    await database
        .transaction()
        .execute((transaction) => jobs.enqueue(transaction, job, { itemIndex: 2 }));

    await expect.poll(() => itemIndexes).toEqual([2]);
});

test("runs every job of a backlog", async () => {
    const { itemIndexes, job } = await startRecordingWorker();

    await database.transaction().execute(async (transaction) => {
        for (let itemIndex = 0; itemIndex < 30; itemIndex++) {
            await jobs.enqueue(transaction, job, { itemIndex });
        }
    });

    await expect.poll(() => itemIndexes).toHaveLength(30);
});
