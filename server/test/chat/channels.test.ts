import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createChannel, createChat, getChannel, sendMessage } from "../support/chat.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("creating a channel", () => {
    test("adds the creator and each listed member once", async () => {
        const { anna, marek } = await createChat(server);

        const channel = await getChannel(marek, await createChannel(anna, [marek, marek, anna]));

        expect(channel.memberIds).toEqual([anna.id, marek.id].sort());
    });

    test("trims and composes the name", async () => {
        const anna = await createMember(server);

        const channel = await getChannel(anna, await createChannel(anna, [], " Su\u0308d "));

        expect(channel.name).toBe("Süd");
    });

    test("refuses a name of 81 characters", async () => {
        const anna = await createMember(server);

        const response = await anna.http
            .post("/channels")
            .send({ memberIds: [], name: "a".repeat(81) });

        expect(response.body.code).toBe("channel_name_too_long");
    });

    test("returns the same channel for a repeated id", async () => {
        const anna = await createMember(server);
        const request = { id: randomUUID(), memberIds: [], name: "ward-4" };
        const first = await anna.http.post("/channels").send(request).expect(200);

        const second = await anna.http.post("/channels").send(request);

        expect(second.body).toEqual(first.body);
    });

    test("does not admit a caller who repeats the id of another channel", async () => {
        const { anna, channelId } = await createChat(server);
        const sofia = await createMember(server, { orgId: anna.orgId });

        await sofia.http
            .post("/channels")
            .send({ id: channelId, memberIds: [], name: "x" })
            .expect(404);
    });
});

describe("direct messages", () => {
    test("creates one DM when both members open it at once", async () => {
        const { anna, marek } = await createChat(server);

        const [first, second] = await Promise.all([
            anna.http.post("/direct-messages").send({ userId: marek.id }).expect(200),
            marek.http.post("/direct-messages").send({ userId: anna.id }).expect(200),
        ]);

        expect(first.body.id).toBe(second.body.id);
    });

    test("refuses a third member", async () => {
        const { anna, marek } = await createChat(server);
        const sofia = await createMember(server, { orgId: anna.orgId });
        const { body } = await anna.http.post("/direct-messages").send({ userId: marek.id });

        await anna.http
            .post(`/channels/${String(body.id)}/members`)
            .send({ userIds: [sofia.id] })
            .expect(403);
    });
});

describe("renaming", () => {
    test("is allowed for an admin among the members", async () => {
        const anna = await createMember(server);
        const admin = await createMember(server, { orgId: anna.orgId, role: "admin" });
        const channelId = await createChannel(anna, [admin]);

        await admin.http.patch(`/channels/${channelId}`).send({ name: "ward-5" }).expect(204);

        expect(await getChannel(anna, channelId)).toMatchObject({ name: "ward-5" });
    });

    test("is refused for a member who is not the creator", async () => {
        const { channelId, marek } = await createChat(server);

        await marek.http.patch(`/channels/${channelId}`).send({ name: "ward-5" }).expect(403);
    });
});

describe("listing", () => {
    test("pages through all channels", async () => {
        const anna = await createMember(server);
        const channelIds = await Promise.all([1, 2, 3].map(() => createChannel(anna)));

        const first = await anna.http.get("/channels").query({ limit: 2 });
        const second = await anna.http.get("/channels").query({ cursor: first.body.nextCursor });

        expect([...first.body.items, ...second.body.items]).toMatchObject(
            channelIds.sort().map((id) => ({ id })),
        );
    });

    test("previews the newest message that is not a reply", async () => {
        const { anna, channelId } = await createChat(server);
        const parentId = await sendMessage(anna, { channelId });
        await sendMessage(anna, { channelId, parentId });

        expect((await getChannel(anna, channelId)).lastMessage?.id).toBe(parentId);
    });

    test("tells how far each channel has advanced", async () => {
        const { anna, channelId, marek } = await createChat(server);
        const messageId = await sendMessage(anna, { channelId });

        const { body } = await marek.http.get("/channel-states");

        expect(body.channels).toEqual([
            {
                id: channelId,
                isMuted: false,
                lastEventKey: messageId,
                lastReadSequenceNumber: 1,
                lastSequenceNumber: 2,
            },
        ]);
    });
});
