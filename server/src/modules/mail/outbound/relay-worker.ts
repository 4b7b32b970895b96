import type { ServerContext } from "../../../context.ts";

import { addMilliseconds } from "../../../clock.ts";
import { removeFileReferences } from "../../files/index.ts";
import { MAX_DELIVERY_AGE_MS } from "../limits.ts";
import { deliverMails } from "../mailbox/delivery.ts";
import { openMailbox } from "../mailbox/mailbox.ts";
import { createFailureNotices } from "./failure-notice.ts";
import { outgoingMessageSchema } from "./queue.ts";
import { transmitMessage } from "./transmit.ts";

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

    const failures = await transmitMessage(context, { ...message, createdAt, orgId });
    const canRetry = context.clock.now() < addMilliseconds(createdAt, MAX_DELIVERY_AGE_MS);
    const deferrals = failures.filter(({ reason }) => reason === "expired" && canRetry);
    const finalFailures = failures.filter((failure) => !deferrals.includes(failure));

    await deliverMails(context, async (transaction) => {
        if (deferrals.length === 0) {
            await transaction.deleteFrom("outgoingMail").where("id", "=", id).execute();
            await removeFileReferences(transaction, "mail", [id]);
        } else {
            const json = JSON.stringify({
                ...message,
                recipients: deferrals.map(({ email }) => email),
            });
            await transaction
                .updateTable("outgoingMail")
                .set({ encryptedMessage: mailbox.cipher.encryptText(id, json) })
                .where("id", "=", id)
                .execute();
        }
        return createFailureNotices(context, mailbox, message.content, finalFailures);
    });
    if (deferrals.length > 0) {
        throw new Error(`The relay deferred ${deferrals.length} recipients of outgoing mail ${id}`);
    }
}
