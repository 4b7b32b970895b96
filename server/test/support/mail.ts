import type { SendMailOptions } from "nodemailer";

import type { DevServer } from "../../dev/dev-server.ts";
import type { MailMessage, MailSummary } from "../../src/modules/mail/schemas.ts";
import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import PostalMime from "postal-mime";
import { expect } from "vitest";

import { sendBySmtp } from "../../dev/mail/smtp-client.ts";

export const SENDER_EMAIL = "sender@outside.example";

export function createOutsideEmail(): string {
    return `${randomUUID()}@outside.example`;
}

export function deliverMail(server: DevServer, to: string, options: SendMailOptions = {}) {
    return sendBySmtp(server.smtpPort, {
        envelope: { from: SENDER_EMAIL, to },
        from: SENDER_EMAIL,
        to,
        subject: "Hello",
        ...options,
    });
}

/** Delivers a message by SMTP, and returns the newest message of the member's inbox. */
export async function receiveMail(
    server: DevServer,
    member: TestMember,
    options?: SendMailOptions,
) {
    await deliverMail(server, member.email, options);
    return getNewestMail(member);
}

export async function listMail(member: TestMember, folder = "inbox"): Promise<MailSummary[]> {
    return (await member.http.get("/mail").query({ folder }).expect(200)).body.items;
}

export async function getNewestMail(member: TestMember, folder = "inbox"): Promise<MailMessage> {
    const [summary] = await listMail(member, folder);
    return (await member.http.get(`/mail/${String(summary?.id)}`).expect(200)).body;
}

export function submitMail(member: TestMember, fields: object, id: string = randomUUID()) {
    return member.http.post(`/mail/${id}/send`).send({ operationId: randomUUID(), ...fields });
}

export function listRelayedMail({ relaySink }: DevServer, email: string) {
    return relaySink.messages.filter(({ recipients }) => recipients.includes(email));
}

/** Returns the message with `index` among those that the relay received for `email`. */
export async function waitForRelayedMail(server: DevServer, email: string, index = 0) {
    await expect.poll(() => listRelayedMail(server, email).length).toBeGreaterThan(index);
    const source = listRelayedMail(server, email)[index]?.source ?? "";
    return { ...(await PostalMime.parse(source, { attachmentEncoding: "utf8" })), source };
}

/** `events` holds the property lines of each VEVENT. */
export function createCalendar(method: string, ...events: string[][]): string {
    const lines = events.flatMap((properties) => ["BEGIN:VEVENT", ...properties, "END:VEVENT"]);
    return ["BEGIN:VCALENDAR", `METHOD:${method}`, ...lines, "END:VCALENDAR"].join("\r\n");
}
