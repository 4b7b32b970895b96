import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { HOUR_MS } from "../../src/clock.ts";
import { tryParseHeaders } from "../../src/modules/mail/inbound/parse-headers.ts";
import { MAX_INBOUND_MESSAGE_BYTES } from "../../src/modules/mail/limits.ts";
import { listAuditActions } from "../support/accounts.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import {
    deliverMail,
    getNewestMail,
    listMail,
    receiveMail,
    SENDER_EMAIL,
} from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";
import { connectTestKey } from "../support/transit.ts";

const server = await startTestServer({ LOG_LEVEL: "silent" });

describe("the SMTP session", () => {
    test("offers STARTTLS and states the size limit", async () => {
        const socket = connect(server.smtpPort, "127.0.0.1");
        await once(socket, "data");
        socket.write("EHLO sender.example\r\nQUIT\r\n");

        const reply = await text(socket);

        expect(reply).toContain("STARTTLS");
        expect(reply).toContain(`SIZE ${MAX_INBOUND_MESSAGE_BYTES}`);
    });

    test("accepts a member's address in any letter case", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email.toUpperCase());

        expect(await listMail(member)).toMatchObject([{ origin: "external", read: false }]);
    });

    test("accepts an address in an internationalised domain", async () => {
        const email = await createMemberWithFields({ email: "anna@xn--mller-kva.example" });

        await expect(deliverMail(server, email)).resolves.toBeUndefined();
    });

    test("accepts mail for an invited member", async () => {
        const email = await createMemberWithFields({ status: "invited" });

        await expect(deliverMail(server, email)).resolves.toBeUndefined();
    });

    test("refuses mail for a deactivated member", async () => {
        const email = await createMemberWithFields({ status: "deactivated" });

        await expect(deliverMail(server, email)).rejects.toMatchObject({ responseCode: 550 });
    });

    test("does not relay", async () => {
        await expect(deliverMail(server, "someone@elsewhere.example")).rejects.toMatchObject({
            responseCode: 550,
        });
    });

    test("refuses a message over the size limit", async () => {
        const member = await createMember(server);
        const raw = Buffer.alloc(MAX_INBOUND_MESSAGE_BYTES + 1000, `${"x".repeat(998)}\r\n`);

        await expect(deliverMail(server, member.email, { raw })).rejects.toMatchObject({
            responseCode: 552,
        });
    });

    test("refuses a message with oversized headers", async () => {
        const member = await createMember(server);
        const raw = `${`X-Padding: ${"x".repeat(900)}\r\n`.repeat(600)}\r\nHello`;

        await expect(deliverMail(server, member.email, { raw })).rejects.toMatchObject({
            responseCode: 554,
        });
    });

    test("defers mail when the parser's thread fails", async () => {
        const member = await createMember(server);
        const spy = vi.spyOn(server.context, "parseMail").mockRejectedValue(new Error("Aborted"));
        onTestFinished(() => spy.mockRestore());

        await expect(deliverMail(server, member.email)).rejects.toMatchObject({
            responseCode: 451,
        });
    });

    test("defers mail while the org key is unavailable", async () => {
        const member = await createMember(server, { role: "admin" });
        await (await connectTestKey(server, member)).revokeToken();
        server.clock.advance(HOUR_MS);

        await expect(deliverMail(server, member.email)).rejects.toMatchObject({
            responseCode: 451,
        });
    });

    test("defers mail while the database is unavailable", async () => {
        const member = await createMember(server);
        const spy = vi
            .spyOn(server.context.pool, "connect")
            .mockRejectedValue(new Error("ECONNREFUSED"));
        onTestFinished(() => spy.mockRestore());

        await expect(deliverMail(server, member.email)).rejects.toMatchObject({
            responseCode: 451,
        });
    });
});

describe("storing", () => {
    test("marks a message that was reduced to its headers", async () => {
        const member = await createMember(server);
        const spy = vi.spyOn(server.context, "parseMail").mockImplementation(tryParseHeaders);
        onTestFinished(() => spy.mockRestore());

        expect(await receiveMail(server, member, {})).toMatchObject({ isReduced: true });
    });

    const headers = `From: ${SENDER_EMAIL}\r\nMessage-ID: <1@outside.example>\r\n\r\n`;

    test("keeps one copy of a message that is redelivered by another route", async () => {
        const member = await createMember(server);
        await deliverMail(server, member.email, { raw: `${headers}Hello` });

        await deliverMail(server, member.email, {
            raw: `Received: by backup.example\r\nX-Spam-Score: 0.1\r\n${headers}Hello`,
        });

        expect(await listMail(member)).toHaveLength(1);
    });

    test("keeps two messages that share a Message-ID", async () => {
        const member = await createMember(server);
        await deliverMail(server, member.email, { raw: `${headers}First` });

        await deliverMail(server, member.email, { raw: `${headers}Second` });

        expect(await listMail(member)).toHaveLength(2);
    });

    test("keeps a repeated alert that has neither a Message-ID nor a Date", async () => {
        const member = await createMember(server);
        const raw = `From: ${SENDER_EMAIL}\r\n\r\nThe freezer door is open`;
        await deliverMail(server, member.email, { raw });

        await deliverMail(server, member.email, { raw });

        expect(await listMail(member)).toHaveLength(2);
    });

    test.each([
        ["one copy of a redelivery", "id A1", 1],
        ["both of two equal alerts", "id A2", 2],
    ])("keeps %s that only a relay has dated", async (_description, secondId, expectedCount) => {
        const member = await createMember(server);
        const alert = `From: ${SENDER_EMAIL}\r\n\r\nThe freezer door is open`;
        await deliverMail(server, member.email, { raw: `Received: by relay id A1\r\n${alert}` });

        await deliverMail(server, member.email, {
            raw: `Received: by backup\r\nReceived: by relay ${secondId}\r\n${alert}`,
        });

        expect(await listMail(member)).toHaveLength(expectedCount);
    });

    test("gives recipients in two orgs their own copy of an attachment", async () => {
        const members = [await createMember(server), await createMember(server)];

        await deliverMail(server, members.map(({ email }) => email).join(), {
            attachments: [{ filename: "notes.txt", content: "Findings" }],
        });

        for (const member of members) {
            const { attachments } = await getNewestMail(member);
            const response = await member.http.get(`/files/${String(attachments[0]?.id)}`);
            expect(String(response.body).trim()).toBe("Findings");
        }
    });

    test("audits the download of an attachment", async () => {
        const member = await createMember(server);
        const { attachments } = await receiveMail(server, member, {
            attachments: [{ filename: "a.txt", content: "Findings" }],
        });

        await member.http.get(`/files/${String(attachments[0]?.id)}`).expect(200);

        expect(await listAuditActions(server, member.orgId)).toEqual(["file.download_attachment"]);
    });

    test("hides an attachment from an admin of the same org", async () => {
        const member = await createMember(server);
        const admin = await createMember(server, { orgId: member.orgId, role: "admin" });
        const { attachments } = await receiveMail(server, member, {
            attachments: [{ filename: "a.txt", content: "Findings" }],
        });

        const response = await admin.http.get(`/files/${String(attachments[0]?.id)}`);

        expect(response.status).toBe(404);
    });

    test("leaves no header, body or attachment name in a database dump", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email, {
            from: "whistleblower@outside.example",
            subject: "Biopsy",
            text: "Carcinoma",
            attachments: [{ filename: "Histology.txt", content: "Malignant" }],
        });

        const texts = ["whistleblower", "Biopsy", "Carcinoma", "Histology", "Malignant"];
        expect(await findTextsInDump(server, texts)).toEqual([]);
    });

    test("notifies the member's devices", async () => {
        const member = await createMember(server);
        const notifications = recordEvents(await connectSocket(server, member), "notification:new");

        const { id } = await receiveMail(server, member);

        await expect
            .poll(() => notifications)
            .toEqual([{ actorId: null, kind: "mail", targetId: id }]);
    });
});

/** Returns the member's address. */
async function createMemberWithFields(fields: {
    email?: string;
    status?: "deactivated" | "invited";
}): Promise<string> {
    const { email, id } = await createMember(server);
    await server.context.database.updateTable("users").set(fields).where("id", "=", id).execute();
    return fields.email ?? email;
}
