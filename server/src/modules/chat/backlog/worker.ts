import type { ServerContext } from "../../../context.ts";
import type { ServerModule } from "../../../server-module.ts";

import { listMessageRows } from "../messages/repository.ts";
import { listRecipients, notifyRecipients } from "../notifications.ts";
import { indexMessages } from "../search/service.ts";
import { listBacklogOrgIds, takeBacklogRows } from "./repository.ts";

const POLL_INTERVAL_MS = 500;
const MAX_BACKLOG_ROWS_PER_TRANSACTION = 50;

/**
 * Indexes messages and notifies their recipients, off the send path. The job queue is not used
 * because a job per message would cost more than storing the message.
 */
export function createBacklogWorker(context: ServerContext): Pick<ServerModule, "start" | "stop"> {
    let timer: NodeJS.Timeout | undefined;
    let activeRun: Promise<void> | undefined;
    let isStopped = false;

    function logFailure(error: unknown, orgId?: string): void {
        context.logger.error({ err: error, orgId }, "Processing the message backlog failed");
    }

    /** Serves the orgs in turn. An org that fails is skipped until the next run. */
    async function drainBacklog(): Promise<void> {
        const failedOrgIds = new Set<string>();
        let hasMoreRows = true;
        while (hasMoreRows && !isStopped) {
            hasMoreRows = false;
            const orgIds = await listBacklogOrgIds(context.database);
            for (const orgId of orgIds.filter((id) => !failedOrgIds.has(id))) {
                try {
                    const rowCount = await processOldestRows(context, orgId);
                    hasMoreRows ||= rowCount === MAX_BACKLOG_ROWS_PER_TRANSACTION;
                } catch (error) {
                    failedOrgIds.add(orgId);
                    logFailure(error, orgId);
                }
            }
        }
    }

    return {
        start() {
            timer = setInterval(() => {
                activeRun ??= drainBacklog()
                    .catch((error: unknown) => logFailure(error))
                    .finally(() => {
                        activeRun = undefined;
                    });
            }, POLL_INTERVAL_MS);
        },
        async stop() {
            isStopped = true;
            clearInterval(timer);
            await activeRun;
        },
    };
}

/** Returns the number of backlog rows that it processed. */
async function processOldestRows(context: ServerContext, orgId: string): Promise<number> {
    const cipher = await context.keyRing.getRecordCipher(orgId);
    const batch = await context.database.transaction().execute(async (transaction) => {
        const rows = await takeBacklogRows(transaction, orgId, MAX_BACKLOG_ROWS_PER_TRANSACTION);
        const messageIds = rows.flatMap((row) => row.messageIds);
        const messages = await listMessageRows(transaction, messageIds);
        await indexMessages(transaction, { cipher, orgId }, messages);

        const newMessageIds = rows.filter((row) => row.isNew).flatMap((row) => row.messageIds);
        return { rows, recipients: await listRecipients(transaction, newMessageIds) };
    });
    notifyRecipients(context, batch.recipients);
    return batch.rows.length;
}
