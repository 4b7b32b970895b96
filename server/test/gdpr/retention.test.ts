import type { RetentionPolicy } from "../../src/modules/gdpr/schemas.ts";
import type { TestMember } from "../support/members.ts";

import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { applyRetentionPolicy, enqueueRetentionJobs } from "../../src/modules/gdpr/retention.ts";
import { listAuditActions } from "../support/accounts.ts";
import { connectMember, createChannel, listMessages, sendMessage } from "../support/chat.ts";
import { addFolder, listNames, trashItem } from "../support/drive.ts";
import { listMail, receiveMail } from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const NO_PERIODS = { mailDays: null, messageDays: null, trashDays: null };
const ALL_RECORDS = {
    driveTrash: ["new", "old"],
    inbox: ["new", "old"],
    mailTrash: ["new", "old"],
    messages: ["new", "old"],
};

const server = await startTestServer();

/** Each list has a record "old" from 10 days ago, and a record "new". */
async function createOrgWithRecords() {
    const admin = await connectMember(server, { role: "admin" });
    const channelId = await createChannel(admin);

    async function addRecords(text: string, ageMs: number): Promise<void> {
        server.clock.advance(-ageMs);
        await sendMessage(admin, { body: text, channelId });
        await trashItem(admin, await addFolder(admin, text));
        await moveMail(admin, (await receiveMail(server, admin, { subject: text })).id, "trash");
        await receiveMail(server, admin, { subject: text });
        server.clock.reset();
    }

    await addRecords("old", 10 * DAY_MS);
    await addRecords("new", 0);
    return {
        admin,
        channelId,
        listRecords: async () => ({
            driveTrash: await listNames(admin, "/drive/views/trash"),
            inbox: (await listMail(admin)).map(({ subject }) => subject),
            mailTrash: (await listMail(admin, "trash")).map(({ subject }) => subject),
            messages: (await listMessages(admin, channelId)).flatMap(({ body }) => body ?? []),
        }),
    };
}

function moveMail({ http }: TestMember, id: string, folder: string) {
    return http.patch(`/mail/${id}`).send({ folder, operationId: randomUUID() }).expect(204);
}

function setPolicy({ http }: TestMember, periods: Partial<RetentionPolicy>) {
    return http.put("/org/retention").send({ ...NO_PERIODS, ...periods });
}

test("sets no period by default", async () => {
    const { http } = await createMember(server);

    expect((await http.get("/org/retention")).body).toMatchObject(NO_PERIODS);
});

test("counts what a policy would delete", async () => {
    const { admin } = await createOrgWithRecords();

    const { body } = await admin.http
        .post("/org/retention/preview")
        .send({ mailDays: 7, messageDays: 7, trashDays: 7 });

    expect(body).toEqual({ mailCount: 2, messageCount: 1, trashCount: 2 });
});

test("deletes nothing in a preview", async () => {
    const { admin, listRecords } = await createOrgWithRecords();

    await admin.http
        .post("/org/retention/preview")
        .send({ mailDays: 7, messageDays: 7, trashDays: 7 });

    expect(await listRecords()).toEqual(ALL_RECORDS);
});

test.each([
    { periods: { messageDays: 7 }, expected: { messages: ["new"] } },
    { periods: { mailDays: 7 }, expected: { inbox: ["new"], mailTrash: ["new"] } },
    { periods: { trashDays: 7 }, expected: { driveTrash: ["new"], mailTrash: ["new"] } },
])("deletes only what $periods covers", async ({ expected, periods }) => {
    const { admin, listRecords } = await createOrgWithRecords();

    await setPolicy(admin, periods);

    await expect.poll(listRecords).toEqual({ ...ALL_RECORDS, ...expected });
});

test("deletes what expires later in the scheduled run", async () => {
    const { admin, channelId, listRecords } = await createOrgWithRecords();
    await setPolicy(admin, { messageDays: 7 });
    await expect.poll(listRecords).toMatchObject({ messages: ["new"] });
    await server.context.database
        .updateTable("messages")
        .set({ createdAt: new Date(0) })
        .where("channelId", "=", channelId)
        .execute();

    await enqueueRetentionJobs(server.context);

    await expect.poll(listRecords).toMatchObject({ messages: [] });
});

test("keeps mail that was restored from the trash", async () => {
    const { admin } = await createOrgWithRecords();
    for (const { id } of await listMail(admin, "trash")) {
        await moveMail(admin, id, "archive");
    }
    await setPolicy(admin, { trashDays: 7 });

    await applyRetentionPolicy(server.context, admin.orgId);

    expect(await listMail(admin, "archive")).toHaveLength(2);
});

test("keeps the records of other orgs", async () => {
    const { listRecords } = await createOrgWithRecords();
    const admin = await createMember(server, { role: "admin" });
    await setPolicy(admin, { mailDays: 1, messageDays: 1, trashDays: 1 });

    await applyRetentionPolicy(server.context, admin.orgId);

    expect(await listRecords()).toEqual(ALL_RECORDS);
});

test("audits a change, but not its repetition", async () => {
    const admin = await createMember(server, { role: "admin" });

    await setPolicy(admin, { mailDays: 365 });
    await setPolicy(admin, { mailDays: 365 });

    expect(await listAuditActions(server, admin.orgId)).toEqual(["settings.retention"]);
});

test("refuses a period of 0 days", async () => {
    const admin = await createMember(server, { role: "admin" });

    expect((await setPolicy(admin, { messageDays: 0 })).body.code).toBe("invalid_request");
});
