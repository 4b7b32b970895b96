import type { MailFolder } from "../api";
import type { Session } from "../session";

import { deliverMail } from "@kontor/testing/mail";
import { v4 as createUuid } from "uuid";
import { describe, expect, test } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { countOutboxEntries } from "../outbox";
import { createDraft, getResponseFields } from "./drafts";
import { applyEntries, listMailEntries } from "./operations";

const UNDO_DELAY_MS = 600_000;

async function arrangeDevice() {
    const member = await createMember();
    const device = await signInDevice(member);
    const draft = { ...createDraft(""), subject: "Rota", to: [{ email: member.email, name: "" }] };
    return { device, draft, mail: device.session.services.mail, mailId: createUuid(), member };
}

async function fetchFolder({ api, database }: Session, folder: MailFolder) {
    await expect.poll(() => countOutboxEntries(database)).toBe(0);
    return (await api.listMail({ folder })).data.items;
}

async function listQueuedItems({ database }: Session) {
    return applyEntries([], await listMailEntries(database));
}

describe("while offline", () => {
    test("a message with an attachment goes out once after a restart", async () => {
        const { device, draft, mail, mailId } = await arrangeDevice();
        device.setOnline(false);
        const source = device.platform.fileSystem.createDeviceFile(
            "Türmaße.jpg",
            "image",
            "image/jpeg",
        );
        const attachments = [await device.session.services.files.importFile(source)];
        await mail.saveDraft(mailId, draft);
        await mail.sendMail(mailId, { ...draft, attachments });

        await device.restart();
        device.setOnline(true);

        expect(await fetchFolder(device.session, "inbox")).toMatchObject([{ attachments }]);
    });

    test("only the latest version of a draft waits", async () => {
        const { device, draft, mail, mailId } = await arrangeDevice();
        device.setOnline(false);

        await Promise.all([
            mail.saveDraft(mailId, draft),
            mail.saveDraft(mailId, { ...draft, subject: "Rota 2" }),
        ]);

        expect(await listMailEntries(device.session.database)).toMatchObject([
            { payload: { draft: { subject: "Rota 2" } } },
        ]);
    });

    test("an archived message is listed in Archive", async () => {
        const { device, mail, member } = await arrangeDevice();
        await deliverMail(member, { subject: "Offer" });
        const summaries = await fetchFolder(device.session, "inbox");
        device.setOnline(false);

        for (const summary of summaries) await mail.updateMail(summary, { folder: "archive" });

        expect(await listQueuedItems(device.session)).toMatchObject([
            { folder: "archive", subject: "Offer" },
        ]);
    });
});

test("opening a delayed send turns it back into a draft", async () => {
    const { device, draft, mail, mailId } = await arrangeDevice();
    await mail.sendMail(mailId, draft, UNDO_DELAY_MS);

    await mail.openDraft(mailId);

    expect(await fetchFolder(device.session, "drafts")).toMatchObject([{ id: mailId }]);
});

test("opening a queued send reports that it was withdrawn", async () => {
    const { draft, mail, mailId } = await arrangeDevice();
    await mail.sendMail(mailId, draft, UNDO_DELAY_MS);

    expect(await mail.openDraft(mailId)).toMatchObject({ isSendWithdrawn: true });
});

test("a delayed send goes out when the app leaves the foreground", async () => {
    const { device, draft, mail, mailId } = await arrangeDevice();
    await mail.sendMail(mailId, draft, UNDO_DELAY_MS);

    device.platform.lifecycle.setForeground(false);

    expect(await fetchFolder(device.session, "sent")).toHaveLength(1);
});

test("a refused send returns to Drafts with its text", async () => {
    const { device, draft, mail, mailId } = await arrangeDevice();
    const source = { attribution: "Anna wrote:", mailId: createUuid(), mode: "reply" } as const;

    await mail.sendMail(mailId, { ...draft, source });

    await expect
        .poll(() => listQueuedItems(device.session))
        .toMatchObject([{ errorCode: "quoted_mail_deleted", folder: "drafts", subject: "Rota" }]);
});

test("reply all copies everyone but the member, and adds no second prefix", async () => {
    const { device, draft, mail, mailId, member } = await arrangeDevice();
    const colleague = { email: "max@outside.example", name: "Max" };
    await mail.sendMail(mailId, { ...draft, cc: [colleague], subject: "AW: Rota" });
    const [summary] = await fetchFolder(device.session, "inbox");
    const { data: message } = await device.session.api.getMail(summary?.id ?? "");
    const replyTo = [{ email: "office@outside.example", name: "" }];

    const fields = getResponseFields({ ...message, replyTo }, "replyAll", {
        attribution: "",
        ownEmail: member.email,
    });

    expect(fields).toMatchObject({ cc: [colleague], subject: "AW: Rota", to: replyTo });
});
