import type { DevServer } from "../../dev/dev-server.ts";
import type { TestMember } from "./members.ts";

import { waitForRelayedMail } from "./mail.ts";

/** Returns MM-DDTHH:mm for the occurrences in March and April 2030. */
export async function listSpringStarts(member: TestMember): Promise<string[]> {
    const range = { from: "2030-03-01T00:00:00Z", to: "2030-05-01T00:00:00Z" };
    const { body } = await member.http.get("/events").query(range).expect(200);
    return body.items.map(({ start }: { start: string }) => start.slice(5, 16));
}

export async function waitForCalendar(
    server: DevServer,
    email: string,
    index = 0,
): Promise<string> {
    const { attachments } = await waitForRelayedMail(server, email, index);
    const content = attachments[0]?.content;
    return typeof content === "string" ? content.replace(/\r?\n /g, "") : "";
}

export function acceptMailInvitation(member: TestMember, eventId = "") {
    return member.http.put(`/mail/invitations/${eventId}/response`).send({ response: "yes" });
}
