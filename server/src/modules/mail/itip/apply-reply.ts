import type { ServerContext } from "../../../context.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { ParsedEvent } from "./parse-event.ts";

import { idSchema } from "../../../api/schemas.ts";
import { changeEvent } from "../../calendar/index.ts";

/** Records the answer of an outside attendee, who can answer only for their own address. */
export async function applyReply(
    context: ServerContext,
    { orgId, ownerId }: Mailbox,
    senderEmail: string,
    { attendees, recurrenceId, sequence, uid }: ParsedEvent,
): Promise<void> {
    const answer = attendees.find(({ email }) => email === senderEmail);
    const eventId = idSchema.safeParse(uid).data;
    if (!answer || !eventId || recurrenceId !== null) {
        return;
    }
    await changeEvent(context, { actorId: null, eventId, orgId }, (event) => {
        if (event?.organizerId !== ownerId) {
            return event;
        }
        const externalAttendees = event.definition.externalAttendees.map((attendee) =>
            attendee.email === answer.email && sequence >= attendee.invitedSequence
                ? { ...attendee, response: answer.response }
                : attendee,
        );
        return { ...event, definition: { ...event.definition, externalAttendees } };
    });
}
