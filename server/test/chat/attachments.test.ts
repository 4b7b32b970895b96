import { expect, test } from "vitest";

import { listAuditActions } from "../support/accounts.ts";
import {
    createChat,
    getMessage,
    requestChange,
    requestSend,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { startUpload, uploadFile } from "../support/files.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function sendAttachment() {
    const chat = await createChat(server);
    const attachment = {
        ...(await uploadFile(chat.anna, "notes", "Handover.pdf")),
        thumbnail: null,
    };
    const messageId = await sendMessage(chat.anna, {
        attachments: [attachment],
        body: "",
        channelId: chat.channelId,
    });
    return { ...chat, attachment, messageId, path: `/files/${attachment.id}` };
}

test("delivers a message that has only an attachment", async () => {
    const { attachment, marek, messageId, path } = await sendAttachment();

    expect((await getMessage(marek, messageId)).attachments).toEqual([attachment]);
    expect(String((await marek.http.get(path)).body)).toBe("notes");
});

test("audits the range requests for an attachment as one download", async () => {
    const { marek, path } = await sendAttachment();

    await marek.http.get(path).set("Range", "bytes=0-1").expect(206);
    await marek.http.get(path).set("Range", "bytes=2-").expect(206);

    expect(await listAuditActions(server, marek.orgId)).toEqual(["file.download_attachment"]);
});

test("does not audit the uploader's download of an attachment", async () => {
    const { anna, path } = await sendAttachment();

    await anna.http.get(path).expect(200);

    expect(await listAuditActions(server, anna.orgId)).toEqual([]);
});

test("hides an attachment from an admin outside the channel", async () => {
    const { anna, path } = await sendAttachment();
    const admin = await createMember(server, { orgId: anna.orgId, role: "admin" });

    expect((await admin.http.get(path)).status).toBe(404);
});

test("hides an attachment from its sender after they leave", async () => {
    const { anna, channelId, path } = await sendAttachment();

    await anna.http.delete(`/channels/${channelId}/members/${anna.id}`);

    expect((await anna.http.get(path)).status).toBe(404);
});

test("removes the attachments of a deleted message", async () => {
    const { anna, marek, messageId, path } = await sendAttachment();

    await requestChange(anna, "message:delete", { messageId });

    expect((await getMessage(marek, messageId)).attachments).toEqual([]);
    expect((await marek.http.get(path)).status).toBe(404);
});

test("refuses a file that the sender may not read", async () => {
    const { anna, channelId, marek } = await createChat(server);
    const attachments = [{ ...(await uploadFile(anna)), thumbnail: null }];

    expect(await requestSend(marek, { attachments, channelId })).toMatchObject({
        code: "not_found",
    });
});

test("refuses an incomplete upload", async () => {
    const { anna, channelId } = await createChat(server);
    const attachments = [{ ...(await startUpload(anna, 10)), thumbnail: null }];

    expect(await requestSend(anna, { attachments, channelId })).toMatchObject({
        code: "upload_incomplete",
    });
});

test("finds a message by the name of its attachment", async () => {
    const { marek, messageId } = await sendAttachment();
    await waitForMessageBacklog(server);

    const response = await marek.http.get("/search/messages").query({ query: "handover" });

    expect(response.body.items).toMatchObject([{ id: messageId }]);
});
