import { describe, expect, test } from "vitest";

import { deliverMail, listMail, receiveMail, SENDER_EMAIL } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("sender authentication", () => {
    server.dnsRecords.set("_dmarc.bank.example", "v=DMARC1; p=reject");

    test("files a message that fails DMARC under Junk", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email, { from: "service@bank.example" });

        expect(await listMail(member, "junk")).toMatchObject([{ origin: "forged" }]);
    });

    test("files a message with two From headers under Junk", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email, {
            raw: `From: service@bank.example\r\nFrom: ${SENDER_EMAIL}\r\n\r\nHello`,
        });

        expect(await listMail(member, "junk")).toHaveLength(1);
    });

    test("files a message under Junk whose only sender address is encoded as a name", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email, {
            raw: "From: =?utf-8?Q?Bank_=3Cservice=40bank=2Eexample=3E?=\r\n\r\nHello",
        });

        expect(await listMail(member, "junk")).toMatchObject([{ origin: "forged" }]);
    });

    test("accepts a sender whose unquoted name repeats the address", async () => {
        const member = await createMember(server);

        await deliverMail(server, member.email, {
            raw: `From: ${SENDER_EMAIL} <${SENDER_EMAIL}>\r\n\r\nHello`,
        });

        expect(await listMail(member)).toMatchObject([{ from: { email: SENDER_EMAIL } }]);
    });

    test("marks an unproven sender in the org's own domain as external", async () => {
        const member = await createMember(server);

        const mail = await receiveMail(server, member, { from: member.email });

        expect(mail).toMatchObject({ origin: "external", senderId: null });
    });

    test("treats the org's own domain as internal when SPF aligns", async () => {
        const member = await createMember(server);
        const domain = member.email.replace(/.*@/, "");
        server.dnsRecords.set(domain, "v=spf1 ip4:127.0.0.1 -all");
        server.dnsRecords.set(`_dmarc.${domain}`, "v=DMARC1; p=reject");
        const from = `scanner@${domain}`;

        const mail = await receiveMail(server, member, {
            from,
            envelope: { from, to: member.email },
        });

        expect(mail.origin).toBe("internal");
    });
});
