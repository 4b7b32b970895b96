import type { ServerContext } from "../../../context.ts";
import type { Database, Transaction } from "../../../database/database.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";

import { randomUUID } from "node:crypto";

import { z } from "zod";

import { idParamsSchema } from "../../../api/schemas.ts";
import { defineJob } from "../../../jobs/job.ts";
import { setFileReferences } from "../../files/index.ts";
import { bodySchema, headerSchema, listFileIds } from "../content/mail-content.ts";
import { failedRecipientSchema } from "../schemas.ts";

export const outgoingMessageSchema = z.object({
    content: z.object({ ...headerSchema.shape, ...bodySchema.shape, bodyText: z.string() }),
    calendar: z.object({ method: z.string(), content: z.string() }).optional(),
    /** The envelope addresses that the relay has neither accepted nor refused yet. */
    recipients: z.array(z.string()),
    /** The final failures that the sender has no notice of yet. */
    failures: z.array(failedRecipientSchema).optional(),
});

export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

/** MAX_DELIVERY_AGE_MS ends the retries. The limit only bounds the wait for an unavailable org key. */
export const relayJob = defineJob({
    name: "mail-relay",
    payload: idParamsSchema,
    retryLimit: 10_000,
    // A run that expired during a slow transmission would overlap with its retry.
    isLongRunning: true,
});

export async function enqueueOutgoingMail(
    { clock, jobs }: ServerContext,
    transaction: Transaction,
    { cipher, orgId, ownerId }: Mailbox,
    message: OutgoingMessage,
): Promise<void> {
    if (message.recipients.length === 0) {
        return;
    }
    const id = randomUUID();
    const encryptedMessage = cipher.encryptText(id, JSON.stringify(message));
    await transaction
        .insertInto("outgoingMail")
        .values({ createdAt: clock.now(), encryptedMessage, id, orgId, ownerId })
        .execute();
    // The files must outlast a deletion of the copy in Sent.
    await setFileReferences(transaction, { id, orgId, type: "mail" }, listFileIds(message.content));
    await jobs.enqueue(transaction, relayJob, { id });
}

export async function updateOutgoingMail(
    database: Database,
    { cipher }: Mailbox,
    id: string,
    message: OutgoingMessage,
): Promise<void> {
    await database
        .updateTable("outgoingMail")
        .set({ encryptedMessage: cipher.encryptText(id, JSON.stringify(message)) })
        .where("id", "=", id)
        .execute();
}
