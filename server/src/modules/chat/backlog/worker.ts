import type { ServerContext } from "../../../context.ts";
import type { ServerModule } from "../../../server-module.ts";
import type { RecordCipher } from "../../keys/index.ts";

import pLimit from "p-limit";

import { isOrgKeyUnavailable } from "../../keys/index.ts";
import { listMessageTexts } from "../messages/repository.ts";
import { listRecipients, notifyRecipients, pushChannelMessages } from "../notifications.ts";
import { indexMessages } from "../search/service.ts";
import { listBacklogOrgIds, takeBacklogRows } from "./repository.ts";

const POLL_INTERVAL_MS = 500;
const MAX_BACKLOG_ROWS_PER_TRANSACTION = 50;

/**
 * Indexes messages and notifies their recipients, off the send path. The job queue is not used
 * because a job per message would cost more than storing the message.
 */
export function createBacklogWorker(context: ServerContext): Pick<ServerModule, "start" | "stop"> {
    const limitTransactions = pLimit(1);
    const runsByOrgId = new Map<string, Promise<void>>();
    let timer: NodeJS.Timeout | undefined;
    let activePoll: Promise<void> | undefined;
    let isStopped = false;

    function logFailure(error: unknown, orgId?: string): void {
        // The keys module reports an unavailable key. The org's rows stay until it is back.
        if (!isOrgKeyUnavailable(error)) {
            context.logger.error({ err: error, orgId }, "Processing the message backlog failed");
        }
    }

    /** An org waits for its key outside the limiter, so that its key service delays no other org. */
    async function drainBacklog(orgId: string): Promise<void> {
        let rowCount: number;
        do {
            const cipher = await context.keyRing.getRecordCipher(orgId);
            rowCount = await limitTransactions(() => processOldestRows(context, cipher, orgId));
        } while (rowCount === MAX_BACKLOG_ROWS_PER_TRANSACTION && !isStopped);
    }

    async function startRuns(): Promise<void> {
        const orgIds = await listBacklogOrgIds(context.database);
        for (const orgId of orgIds.filter((id) => !runsByOrgId.has(id))) {
            const run = drainBacklog(orgId)
                .catch((error: unknown) => logFailure(error, orgId))
                .finally(() => runsByOrgId.delete(orgId));
            runsByOrgId.set(orgId, run);
        }
    }

    return {
        start() {
            timer = setInterval(() => {
                activePoll ??= startRuns()
                    .catch((error: unknown) => logFailure(error))
                    .finally(() => {
                        activePoll = undefined;
                    });
            }, POLL_INTERVAL_MS);
        },
        async stop() {
            isStopped = true;
            clearInterval(timer);
            await activePoll;
            await Promise.all(runsByOrgId.values());
        },
    };
}

/** Returns the number of backlog rows that it processed. */
async function processOldestRows(
    context: ServerContext,
    cipher: RecordCipher,
    orgId: string,
): Promise<number> {
    const batch = await context.database.transaction().execute(async (transaction) => {
        const rows = await takeBacklogRows(transaction, orgId, MAX_BACKLOG_ROWS_PER_TRANSACTION);
        const messageIds = rows.flatMap((row) => row.messageIds);
        const messages = await listMessageTexts(transaction, messageIds);
        await indexMessages(transaction, { cipher, orgId }, messages);

        const newMessageIds = rows.filter((row) => row.isNew).flatMap((row) => row.messageIds);
        const recipients = await listRecipients(transaction, newMessageIds);
        return { newMessageIds, recipients, rows };
    });
    notifyRecipients(context, batch.recipients);
    await pushChannelMessages(context, batch.newMessageIds);
    return batch.rows.length;
}
