import type { ServerContext } from "../../../context.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { OutgoingMessage } from "./queue.ts";
import type { Transmission } from "./transmit.ts";

import pRetry from "p-retry";

import { addMilliseconds } from "../../../clock.ts";
import { removeFileReferences } from "../../files/index.ts";
import { MAX_DELIVERY_AGE_MS } from "../limits.ts";
import { deliverMails } from "../mailbox/delivery.ts";
import { openMailbox } from "../mailbox/mailbox.ts";
import { createFailureNotices } from "./failure-notice.ts";
import { deliverCalendarMail, isLocalCalendarMail } from "./local-calendar.ts";
import { outgoingMessageSchema, updateOutgoingMail } from "./queue.ts";
import { transmitMessage } from "./transmit.ts";

const SAVE_RETRY_DELAY_MS = 1000;

/** Throws while a recipient is deferred. The retry goes only to the deferred recipients. */
export async function relayOutgoingMail(context: ServerContext, id: string): Promise<void> {
    const row = await context.database
        .selectFrom("outgoingMail")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirst();
    if (row === undefined) {
        return;
    }
    const { createdAt, orgId } = row;
    const mailbox = await openMailbox(context, { orgId, userId: row.ownerId });
    const message = outgoingMessageSchema.parse(
        JSON.parse(mailbox.cipher.decryptText(id, row.encryptedMessage)),
    );
    if (isLocalCalendarMail(message)) {
        return deliverCalendarMail(context, mailbox, id, message);
    }

    const outcome = await attemptDelivery(context, { ...message, createdAt, orgId });
    await saveOutcome(context, mailbox, id, outcome);

    await deliverMails(context, async (transaction) => {
        if (outcome.recipients.length === 0) {
            await transaction.deleteFrom("outgoingMail").where("id", "=", id).execute();
            await removeFileReferences(transaction, "mail", [id]);
        } else {
            await updateOutgoingMail(transaction, mailbox, id, { ...outcome, failures: [] });
        }
        return createFailureNotices(context, mailbox, outcome.content, outcome.failures ?? []);
    });
    if (outcome.recipients.length > 0) {
        throw new Error(
            `The relay deferred ${outcome.recipients.length} recipients of outgoing mail ${id}`,
        );
    }
}

/** Returns the message with only its deferred recipients, and with the final failures. */
async function attemptDelivery(
    context: ServerContext,
    transmission: Transmission,
): Promise<OutgoingMessage> {
    const { createdAt, failures: earlierFailures = [], recipients } = transmission;
    const failures = recipients.length > 0 ? await transmitMessage(context, transmission) : [];
    const canRetry = context.clock.now() < addMilliseconds(createdAt, MAX_DELIVERY_AGE_MS);
    const deferrals = failures.filter(({ reason }) => reason === "expired" && canRetry);
    return {
        calendar: transmission.calendar,
        content: transmission.content,
        recipients: deferrals.map(({ email }) => email),
        failures: [
            ...earlierFailures,
            ...failures.filter((failure) => !deferrals.includes(failure)),
        ],
    };
}

/**
 * Until this commits, another run would send the message again. It is therefore one statement, and
 * outlasts a failure of PostgreSQL.
 */
async function saveOutcome(
    { database, logger, pool }: ServerContext,
    mailbox: Mailbox,
    id: string,
    outcome: OutgoingMessage,
): Promise<void> {
    await pRetry(() => updateOutgoingMail(database, mailbox, id, outcome), {
        retries: Infinity,
        maxTimeout: SAVE_RETRY_DELAY_MS,
        onFailedAttempt: ({ error }) => {
            logger.warn({ id, reason: error.message }, "Saving the relay's reply failed");
        },
        shouldRetry: () => !pool.ending,
    });
}
