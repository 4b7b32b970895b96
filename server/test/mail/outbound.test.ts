import { generateKeyPairSync, randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { createOrgFixture } from "../../dev/fixtures/accounts.ts";
import { MAX_DELIVERY_AGE_MS } from "../../src/modules/mail/limits.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { uploadFile } from "../support/files.ts";
import {
    createOutsideEmail,
    getNewestMail,
    listMail,
    listRelayedMail,
    receiveMail,
    submitMail,
    waitForRelayedMail,
} from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const keyDirectory = await mkdtemp(path.join(tmpdir(), "kontor-dkim-"));
await writeFile(
    path.join(keyDirectory, "signed.example.pem"),
    privateKey.export({ format: "pem", type: "pkcs8" }),
);
const server = await startTestServer({ DKIM_KEY_DIRECTORY: keyDirectory, LOG_LEVEL: "silent" });
await rm(keyDirectory, { recursive: true });

async function arrangeSender() {
    const email = createOutsideEmail();
    return { email, sender: await createMember(server), to: [{ email }] };
}

describe("a message for the relay", () => {
    test("keeps an attachment name with umlauts", async () => {
        const { email, sender, to } = await arrangeSender();
        const attachments = [await uploadFile(sender, "image", "Türmaße.jpg".normalize("NFD"))];

        await submitMail(sender, { attachments, to }).expect(204);

        expect((await waitForRelayedMail(server, email)).attachments).toMatchObject([
            { content: "image", filename: "Türmaße.jpg" },
        ]);
    });

    test("gains no header from a line break in the subject or a name", async () => {
        const { email, sender } = await arrangeSender();
        const injection = "Hello\r\nX-Injected: 1";

        await submitMail(sender, { subject: injection, to: [{ email, name: injection }] }).expect(
            204,
        );

        const { headers, subject } = await waitForRelayedMail(server, email);
        expect(subject).toBe("Hello X-Injected: 1");
        expect(headers.map(({ key }) => key)).not.toContain("x-injected");
    });

    test("names a Bcc recipient only in the envelope", async () => {
        const { sender, to } = await arrangeSender();
        const hiddenEmail = createOutsideEmail();

        await submitMail(sender, { bcc: [{ email: hiddenEmail }], to }).expect(204);

        expect((await waitForRelayedMail(server, hiddenEmail)).source).not.toContain(hiddenEmail);
    });

    test.each(["reply", "forward"])("continues the thread in a %s", async (mode) => {
        const { email, sender, to } = await arrangeSender();
        const original = await receiveMail(server, sender, {
            messageId: "<2@outside.example>",
            references: "<1@outside.example>",
            html: "<b>Question</b>",
        });
        const source = { attribution: "Somebody wrote:", mailId: original.id, mode };

        await submitMail(sender, { bodyText: "Answer", source, to }).expect(204);

        expect(await waitForRelayedMail(server, email)).toMatchObject({
            html: expect.stringMatching(/Answer.*Somebody wrote:.*<b>Question<\/b>/),
            inReplyTo: "<2@outside.example>",
            references: "<1@outside.example> <2@outside.example>",
        });
    });

    test("passes DMARC by its DKIM signature", async () => {
        const org = await createOrgFixture(server.context, {
            domain: "signed.example",
            name: "Signed",
        });
        const sender = await createMember(server, { orgId: org.id });
        const receiver = await createMember(server);
        const key = publicKey.export({ format: "der", type: "spki" }).toString("base64");
        server.dnsRecords.set("kontor._domainkey.signed.example", `v=DKIM1; k=rsa; p=${key}`);
        server.dnsRecords.set("_dmarc.signed.example", "v=DMARC1; p=reject");
        await submitMail(sender, { bodyText: "Signed", to: [{ email: receiver.email }] }).expect(
            204,
        );
        const { source } = await waitForRelayedMail(server, receiver.email);

        const mail = await receiveMail(server, receiver, { raw: source });

        expect(mail).toMatchObject({ folder: "inbox", origin: "external" });
    });
});

describe("a refusal by the relay", () => {
    test("puts a notice in the sender's inbox", async () => {
        const { email, sender, to } = await arrangeSender();
        server.relaySink.replyCodes.set(email, 550);

        await submitMail(sender, { subject: "Offer", to }).expect(204);

        const recipients = [{ email, reason: "rejected", serverReply: "550 Mailbox unavailable" }];
        await expect
            .poll(() => listMail(sender))
            .toMatchObject([{ deliveryFailure: { recipients }, subject: "Not delivered: Offer" }]);
    });

    test("is retried only for the deferred recipient", async () => {
        const { deferredEmail, email } = await arrangeDeferral();

        server.relaySink.replyCodes.delete(deferredEmail);

        await waitForRelayedMail(server, deferredEmail);
        expect(listRelayedMail(server, email)).toHaveLength(1);
    });

    test("becomes a notice when the deferral outlasts the delivery age", async () => {
        const { deferredEmail, sender } = await arrangeDeferral();

        server.clock.advance(MAX_DELIVERY_AGE_MS);

        const query = server.context.database
            .selectFrom("outgoingMail")
            .select("id")
            .where("ownerId", "=", sender.id);
        await expect.poll(() => query.execute()).toEqual([]);
        server.clock.reset();
        expect((await getNewestMail(sender)).deliveryFailure?.recipients).toMatchObject([
            { email: deferredEmail, reason: "expired" },
        ]);
    });

    test("leaves no address or subject of the waiting message in a database dump", async () => {
        const { deferredEmail } = await arrangeDeferral();

        expect(await findTextsInDump(server, [deferredEmail, "Resignation"])).toEqual([]);
    });

    async function arrangeDeferral() {
        const { email, sender, to } = await arrangeSender();
        const deferredEmail = createOutsideEmail();
        server.relaySink.replyCodes.set(deferredEmail, 451);
        await submitMail(sender, {
            cc: [{ email: deferredEmail }],
            subject: "Resignation",
            to,
        }).expect(204);
        await waitForRelayedMail(server, email);
        return { deferredEmail, email, sender };
    }
});

describe("a message within the org", () => {
    test("arrives once and directly, without its Bcc list", async () => {
        const sender = await createMember(server);
        const colleague = await createMember(server, { orgId: sender.orgId });

        await submitMail(sender, {
            to: [{ email: ` ${colleague.email.toUpperCase()} ` }],
            bcc: [{ email: colleague.email }],
        }).expect(204);

        expect(await listMail(colleague)).toMatchObject([
            { bcc: [], origin: "internal", read: false, senderId: sender.id },
        ]);
    });

    test("keeps the Bcc list in the sender's copy", async () => {
        const sender = await createMember(server);

        await submitMail(sender, { bcc: [{ email: sender.email }] }).expect(204);

        expect(await listMail(sender, "sent")).toMatchObject([{ bcc: [{ email: sender.email }] }]);
    });

    test("gives a notice for an address that no member has", async () => {
        const sender = await createMember(server);

        await submitMail(sender, { to: [{ email: `no-${sender.email}` }] }).expect(204);

        expect((await getNewestMail(sender)).deliveryFailure?.recipients).toMatchObject([
            { reason: "unknown_recipient" },
        ]);
    });

    test("is sent once when the request is repeated concurrently", async () => {
        const sender = await createMember(server);
        const [id, operationId] = [randomUUID(), randomUUID()];
        const fields = { operationId, to: [{ email: sender.email }] };

        await Promise.all([1, 2, 3].map(() => submitMail(sender, fields, id).expect(204)));

        expect(await listMail(sender)).toHaveLength(1);
    });
});

test.each([[[]], [[{ email: "anna" }]], [[{ email: "a@b.example>\r\nRCPT TO:<c@d.example" }]]])(
    "refuses the recipients %j",
    async (to) => {
        const response = await submitMail(await createMember(server), { to });

        expect(response.body.code).toBe("invalid_request");
    },
);
