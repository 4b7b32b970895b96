import { expect, test } from "vitest";

import { cleanUpFiles } from "../../src/modules/files/clean-up.ts";
import { findFile } from "../../src/modules/files/repository.ts";
import { runErasure } from "../../src/modules/gdpr/erasure.ts";
import { createAdminAndMember, getAccount, inviteAddresses, signIn } from "../support/accounts.ts";
import { createEvent, listOccurrences } from "../support/calendar.ts";
import {
    createChat,
    getMessage,
    listEvents,
    requestChange,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { addFile, addFolder, listNames, shareItem } from "../support/drive.ts";
import { deactivateMember, eraseMember } from "../support/gdpr.ts";
import { createMember } from "../support/members.ts";
import { createTask } from "../support/tasks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const { database } = server.context;

async function createTeam() {
    const chat = await createChat(server);
    return { ...chat, heir: await createMember(server, { orgId: chat.anna.orgId }) };
}

test("refuses a member who is not deactivated", async () => {
    const { admin, member } = await createAdminAndMember(server);

    const { body } = await admin.http
        .post(`/members/${member.id}/erasure`)
        .send({ heirId: admin.id });

    expect(body.code).toBe("member_not_deactivated");
});

test("refuses the member as their own heir", async () => {
    const member = await createMember(server);
    const admin = await deactivateMember(server, member);

    const { body } = await admin.http
        .post(`/members/${member.id}/erasure`)
        .send({ heirId: member.id });

    expect(body.code).toBe("member_not_active");
});

test("refuses to change the status of an erased member", async () => {
    const member = await createMember(server);
    const admin = await eraseMember(server, member);

    const { body } = await admin.http.post(`/members/${member.id}/deactivate`);

    expect(body.code).toBe("member_not_active");
});

test("still tells the member's device to erase its data", async () => {
    const member = await createMember(server);

    await eraseMember(server, member);

    expect((await getAccount(server, member.accessToken)).body.code).toBe("deactivated");
});

test("frees the address for a new invitation", async () => {
    const member = await createMember(server);

    const admin = await eraseMember(server, member);

    expect((await inviteAddresses(admin, [member.email])).invitations).toHaveLength(1);
});

test("removes only the member's IP addresses from the audit log", async () => {
    const member = await createMember(server);
    await signIn(server, member);
    await signIn(server, { ...member, password: "a wrong password" });

    const admin = await eraseMember(server, member);

    expect((await admin.http.get("/audit")).body.items).toMatchObject([
        { action: "member.erase", ip: "127.0.0.1" },
        { action: "member.deactivate", ip: "127.0.0.1" },
        { action: "auth.sign_in_failed", ip: null },
        { action: "auth.sign_in", ip: null },
    ]);
});

test("deletes the search entries of the member's messages", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const parentId = await sendMessage(anna, { channelId });
    const replyId = await sendMessage(marek, { channelId, parentId });

    await eraseMember(server, anna);

    await waitForMessageBacklog(server);
    const entries = database
        .selectFrom("messageSearchEntries")
        .select("recordId")
        .where("channelId", "=", channelId);
    expect(await entries.execute()).toEqual([{ recordId: replyId }]);
});

test("keeps the replies to the member's deleted messages", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const parentId = await sendMessage(anna, { channelId });
    await sendMessage(marek, { channelId, parentId });

    await eraseMember(server, anna);

    expect(await getMessage(marek, parentId)).toMatchObject({
        body: null,
        deleted: true,
        replyCount: 1,
    });
});

test("removes only the member's reactions", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const messageId = await sendMessage(marek, { channelId });
    for (const member of [anna, marek]) {
        await requestChange(member, "reaction:toggle", { emoji: "👍", isActive: true, messageId });
    }

    await eraseMember(server, anna);

    expect((await getMessage(marek, messageId)).reactions).toEqual({ "👍": [marek.id] });
});

test("moves shared Drive items to the heir, with their shares", async () => {
    const { anna, heir, marek } = await createTeam();
    const folderId = await addFolder(anna, "Ward 4", await addFolder(anna, "Private"));
    const { downloadPath } = await addFile(anna, "Rota.txt", folderId);
    await shareItem(anna, folderId, marek);
    await addFolder(heir, "Ward 4");

    await eraseMember(server, anna, heir);

    await cleanUpFiles(server.context);
    expect(await listNames(heir)).toEqual(["Ward 4", "Ward 4 (2)"]);
    expect((await marek.http.get(downloadPath)).status).toBe(200);
});

test("destroys the key of a private file", async () => {
    const member = await createMember(server);
    const { file } = await addFile(member);

    await eraseMember(server, member);

    await cleanUpFiles(server.context);
    expect(await findFile(database, member.orgId, file.id)).toBeUndefined();
});

test("assigns the member's tasks to the heir", async () => {
    const { anna, heir } = await createTeam();
    await createTask(anna, { assigneeId: anna.id });

    await eraseMember(server, anna, heir);

    expect((await heir.http.get("/tasks")).body.items).toMatchObject([
        { assigneeId: heir.id, creatorId: heir.id },
    ]);
});

test("unassigns a task in a channel without the heir", async () => {
    const { anna, channelId, heir, marek } = await createTeam();
    await createTask(marek, { assigneeId: anna.id, channelId });

    await eraseMember(server, anna, heir);

    expect((await marek.http.get("/tasks")).body.items).toMatchObject([{ assigneeId: null }]);
});

test("makes the heir the organiser of meetings", async () => {
    const { anna, heir, marek } = await createTeam();
    const { id } = await createEvent(anna, { attendeeIds: [marek.id], hasCall: true });

    await eraseMember(server, anna, heir);

    expect((await marek.http.get(`/events/${id}`)).body.event.organizerId).toBe(heir.id);
});

test("gives the heir no private event", async () => {
    const { anna, heir } = await createTeam();
    await createEvent(anna, { title: "Dentist" });

    await eraseMember(server, anna, heir);

    expect(await listOccurrences(heir)).toEqual([]);
});

test("appends no event when the job is repeated", async () => {
    const { anna, channelId, marek } = await createChat(server);
    await sendMessage(anna, { channelId });
    await eraseMember(server, anna);
    const expectedEvents = await listEvents(marek, channelId);

    await runErasure(server.context, anna.caller);

    expect(await listEvents(marek, channelId)).toEqual(expectedEvents);
});
