import type { ServerContext } from "../../../context.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { OutgoingMessage } from "./queue.ts";

import { storeFile } from "../../files/index.ts";
import { getEmailDomain } from "../../orgs/index.ts";
import { deliverMails } from "../mailbox/delivery.ts";
import { routeMail } from "./routing.ts";

type CalendarMail = OutgoingMessage & Required<Pick<OutgoingMessage, "calendar">>;

/** The calendar queues these too, because routing cannot run in its transaction. */
export function isLocalCalendarMail(message: OutgoingMessage): message is CalendarMail {
    const ownDomain = getEmailDomain(message.content.from.email);
    return (
        message.calendar !== undefined &&
        message.content.to.every(({ email }) => getEmailDomain(email) === ownDomain)
    );
}

/** Stores the queued message `id` in its recipients' mailboxes, with the calendar as an attachment. */
export async function deliverCalendarMail(
    context: ServerContext,
    mailbox: Mailbox,
    id: string,
    { calendar, content }: CalendarMail,
): Promise<void> {
    const file = await storeFile(context, mailbox.orgId, Buffer.from(calendar.content));
    const attachment = { ...file, mimeType: "text/calendar", name: "invitation.ics" };
    const { internalMails } = await routeMail(context, {
        content: { ...content, attachments: [attachment] },
        mailbox,
        receivedAt: context.clock.now(),
    });
    await deliverMails(context, async (transaction) => {
        const { numDeletedRows } = await transaction
            .deleteFrom("outgoingMail")
            .where("id", "=", id)
            .executeTakeFirstOrThrow();
        // A concurrent run of the job has delivered the message if the row is gone.
        return numDeletedRows > 0n ? internalMails : [];
    });
}
