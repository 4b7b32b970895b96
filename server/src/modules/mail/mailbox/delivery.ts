import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { NewMail } from "./repository.ts";

import { notifyMember } from "../../notifications/index.ts";
import { announceMailboxChange } from "./mailbox.ts";
import { saveMail } from "./repository.ts";

/** Stores the messages that `prepareMails` returns in its transaction, and notifies their owners. */
export async function deliverMails(
    context: ServerContext,
    prepareMails: (transaction: Transaction) => NewMail[] | Promise<NewMail[]>,
): Promise<void> {
    const deliveredMails = await context.database.transaction().execute(async (transaction) => {
        const savedMails: NewMail[] = [];
        for (const mail of await prepareMails(transaction)) {
            if (await saveMail(transaction, mail)) {
                savedMails.push(mail);
            }
        }
        return savedMails;
    });
    for (const { content, folder, id, mailbox } of deliveredMails) {
        announceMailboxChange(context, mailbox.ownerId);
        if (folder === "inbox") {
            notifyMember(context, mailbox.ownerId, {
                actorId: content.senderId,
                kind: "mail",
                targetId: id,
            });
        }
    }
}
