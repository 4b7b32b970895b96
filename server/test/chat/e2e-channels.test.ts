import { expect, test } from "vitest";

import { createMemberFixture } from "../../dev/fixtures/accounts.ts";
import {
    connectMember,
    createChannel,
    createChat,
    getChannel,
    requestChange,
    requestSend,
    sendMessage,
} from "../support/chat.ts";
import { createMember } from "../support/members.ts";
import { createCiphertext, createEncryptedChannel } from "../support/mls.ts";
import { startTestServer } from "../support/test-server.ts";

const MISMATCH = { code: "encryption_mismatch", ok: false };

const server = await startTestServer();

async function createChannelWithMessage() {
    const anna = await connectMember(server);
    const { channelId, state } = await createEncryptedChannel(anna);
    const ciphertext = await createCiphertext(state);
    const messageId = await sendMessage(anna, { body: undefined, channelId, ciphertext });
    return { anna, channelId, ciphertext, messageId };
}

test("refuses a plaintext message, edit and reaction", async () => {
    const { anna, channelId, messageId } = await createChannelWithMessage();

    const acknowledgements = [
        await requestSend(anna, { channelId }),
        await requestChange(anna, "message:edit", { body: "edited", messageId }),
        await requestChange(anna, "reaction:toggle", { emoji: "👍", isActive: true, messageId }),
    ];

    expect(acknowledgements).toEqual([MISMATCH, MISMATCH, MISMATCH]);
});

test("refuses a body beside a ciphertext", async () => {
    const { anna, channelId, ciphertext } = await createChannelWithMessage();

    expect(await requestSend(anna, { body: "hello", channelId, ciphertext })).toMatchObject({
        code: "invalid_request",
    });
});

test("refuses a ciphertext that is not an MLS message", async () => {
    const { anna, channelId } = await createChannelWithMessage();

    expect(
        await requestSend(anna, { body: undefined, channelId, ciphertext: "aGVsbG8=" }),
    ).toMatchObject({ code: "invalid_request" });
});

test("refuses a ciphertext in a plain channel", async () => {
    const { anna, ciphertext } = await createChannelWithMessage();
    const channelId = await createChannel(anna);

    expect(await requestSend(anna, { body: undefined, channelId, ciphertext })).toEqual(MISMATCH);
});

test("erases every ciphertext of a deleted message", async () => {
    const { anna, ciphertext, messageId } = await createChannelWithMessage();
    await requestChange(anna, "message:edit", { ciphertext, messageId });

    await requestChange(anna, "message:delete", { messageId });

    const rows = await server.context.database
        .selectFrom("channelEvents")
        .innerJoin("messages", "messages.id", "channelEvents.messageId")
        .select(["ciphertext", "mlsMessage"])
        .where("messageId", "=", messageId)
        .execute();
    expect(rows).toEqual(Array(3).fill({ ciphertext: null, mlsMessage: null }));
});

test("refuses the 101st member", async () => {
    const { http, orgId } = await createMember(server);
    const members = await Promise.all(
        Array.from({ length: 100 }, () => createMemberFixture(server.context, orgId)),
    );
    const [lastId, ...memberIds] = members.map(({ id }) => id);
    const { body } = await http
        .post("/channels")
        .send({ e2e: true, memberIds, name: "all" })
        .expect(200);

    const response = await http
        .post(`/channels/${String(body.id)}/members`)
        .send({ userIds: [lastId] });

    expect(response.body.code).toBe("e2e_channel_full");
});

test("starts an encrypted DM beside a plain one", async () => {
    const { anna, marek } = await createChat(server);
    await anna.http.post("/direct-messages").send({ e2e: false, userId: marek.id });

    const response = await anna.http.post("/direct-messages").send({ e2e: true, userId: marek.id });

    expect(response.body.e2e).toBe(true);
});

test("starts no plain DM beside an encrypted one", async () => {
    const { anna, marek } = await createChat(server);
    await anna.http.post("/direct-messages").send({ e2e: true, userId: marek.id });

    const response = await marek.http
        .post("/direct-messages")
        .send({ e2e: false, userId: anna.id });

    expect(response.body.e2e).toBe(true);
});

test("applies the org's default to a new channel", async () => {
    const admin = await createMember(server, { role: "admin" });

    await admin.http.put("/org/e2e-default").send({ e2eDefault: true }).expect(204);

    expect(await getChannel(admin, await createChannel(admin))).toMatchObject({ e2e: true });
});

test("audits the org's default only when it changes", async () => {
    const admin = await createMember(server, { role: "admin" });

    await admin.http.put("/org/e2e-default").send({ e2eDefault: true });
    await admin.http.put("/org/e2e-default").send({ e2eDefault: true });

    const entries = await server.context.database
        .selectFrom("auditEntries")
        .select("action")
        .where("actorId", "=", admin.id)
        .execute();
    expect(entries).toEqual([{ action: "settings.e2e_default" }]);
});
