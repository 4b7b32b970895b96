import type { TestMember } from "../support/members.ts";

import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { uploadFile } from "../support/files.ts";
import { getNewestMail, listMail, submitMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function addMail(member: TestMember, fields: object = {}) {
    await submitMail(member, { to: [{ email: member.email }], ...fields }).expect(204);
    return getNewestMail(member);
}

function updateMail(member: TestMember, id: string, change: object) {
    return member.http
        .patch(`/mail/${id}`)
        .send({ operationId: randomUUID(), ...change })
        .expect(204);
}

function saveDraft(member: TestMember, id: string, fields: object = {}) {
    return member.http.put(`/mail/${id}/draft`).send({ operationId: randomUUID(), ...fields });
}

test("pages through a folder, newest first", async () => {
    const member = await createMember(server);
    await addMail(member, { subject: "First" });
    await addMail(member, { subject: "Second" });

    const { body: firstPage } = await member.http.get("/mail").query({ limit: 1 });
    const { body: lastPage } = await member.http
        .get("/mail")
        .query({ cursor: firstPage.nextCursor, limit: 1 });

    expect(firstPage.items).toMatchObject([{ subject: "Second" }]);
    expect(lastPage).toMatchObject({ items: [{ subject: "First" }], nextCursor: null });
});

test("counts the unread messages of each folder", async () => {
    const member = await createMember(server);
    await updateMail(member, (await addMail(member)).id, { folder: "archive" });
    await updateMail(member, (await addMail(member)).id, { read: true });
    await addMail(member);

    const { body } = await member.http.get("/mailbox");

    expect(body.unreadCounts).toEqual(
        expect.arrayContaining([
            { count: 1, folder: "inbox" },
            { count: 1, folder: "archive" },
            { count: 0, folder: "sent" },
        ]),
    );
});

test("ignores the replay of a move that was undone", async () => {
    const member = await createMember(server);
    const { id } = await addMail(member);
    const move = { folder: "trash", operationId: randomUUID() };
    await updateMail(member, id, move);
    await updateMail(member, id, { folder: "inbox" });

    await updateMail(member, id, move);

    expect(await listMail(member)).toMatchObject([{ id }]);
});

test.each(["turmass", "quotation", "floorplan", "TÜR quot"])(
    "finds a message by %s",
    async (query) => {
        const member = await createMember(server);
        const attachments = [await uploadFile(member, "plan", "floorplan.pdf")];
        const id = randomUUID();
        await saveDraft(member, id, {
            attachments,
            bodyText: "Your quotation",
            subject: "Türmaße",
        });
        await saveDraft(member, randomUUID(), { subject: "Lunch" });

        const { body } = await member.http.get("/mail/search").query({ query });

        expect(body.items).toMatchObject([{ id }]);
    },
);

test("empties only the chosen folder", async () => {
    const member = await createMember(server);
    await updateMail(member, (await addMail(member)).id, { folder: "trash" });

    await member.http.delete("/mail").query({ folder: "trash" }).expect(204);

    expect(await listMail(member, "trash")).toEqual([]);
    expect(await listMail(member, "sent")).toHaveLength(1);
});

test("ends the access to the attachments of a deleted draft", async () => {
    const member = await createMember(server);
    const [id, file] = [randomUUID(), await uploadFile(member)];
    await saveDraft(member, id, { attachments: [file] }).expect(204);

    await member.http.delete(`/mail/${id}`).expect(204);

    expect((await member.http.get(`/files/${file.id}`)).status).toBe(404);
});

test("keeps an incomplete address in a draft", async () => {
    const member = await createMember(server);

    await saveDraft(member, randomUUID(), { to: [{ email: "fran" }] }).expect(204);

    expect(await listMail(member, "drafts")).toMatchObject([{ to: [{ email: "fran" }] }]);
});

test("moves a draft to Sent when it is sent", async () => {
    const member = await createMember(server);
    const id = randomUUID();
    await saveDraft(member, id).expect(204);

    await submitMail(member, { subject: "Final", to: [{ email: member.email }] }, id).expect(204);

    expect(await listMail(member, "drafts")).toEqual([]);
    expect(await listMail(member, "sent")).toMatchObject([{ id, subject: "Final" }]);
});

test("refuses to overwrite a sent message with a draft", async () => {
    const member = await createMember(server);
    const id = randomUUID();
    await submitMail(member, { to: [{ email: member.email }] }, id).expect(204);

    const response = await saveDraft(member, id);

    expect(response.body.code).toBe("mail_already_sent");
});
