import type { TestMember } from "../support/members.ts";

import { expect, test } from "vitest";

import {
    createChannel,
    createChat,
    requestChange,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function searchMessages({ http }: TestMember, query: string, options = {}) {
    await waitForMessageBacklog(server);
    const { body } = await http
        .get("/search/messages")
        .query({ query, ...options })
        .expect(200);
    return {
        bodies: body.items.map((item: { body: string }) => item.body),
        cursor: body.nextCursor,
    };
}

async function createChatWithBodies(bodies: string[]) {
    const chat = await createChat(server);
    const messageIds: string[] = [];
    for (const body of bodies) {
        server.clock.advance(1000);
        messageIds.push(await sendMessage(chat.anna, { body, channelId: chat.channelId }));
    }
    return { ...chat, messageId: messageIds[0] };
}

test.each([
    ["The **handover** is done", "HAND"],
    ["Frau Müller", "mu\u0308ller"],
    ["Frau Müller", "muller"],
    ["Hauptstraße 4", "hauptstrasse"],
    ["Ο ασθενής ήρθε", "ΑΣΘΕΝΗΣ"],
    ["night shift notes", "notes sh"],
    ["CT at noon", "ct"],
])("finds %j with the query %j", async (body, query) => {
    const { marek } = await createChatWithBodies([body, "unrelated"]);

    expect((await searchMessages(marek, query)).bodies).toEqual([body]);
});

test.each(["handle", "handover late", "%"])(
    "does not find 'handover' with the query %j",
    async (query) => {
        const { marek } = await createChatWithBodies(["handover"]);

        expect((await searchMessages(marek, query)).bodies).toEqual([]);
    },
);

test("pages from the newest hit to the oldest", async () => {
    const { marek } = await createChatWithBodies(["rota 1", "rota 2", "rotten", "rota 3"]);

    const first = await searchMessages(marek, "rota", { limit: 2 });
    const second = await searchMessages(marek, "rota", { cursor: first.cursor });

    expect([first.bodies, second]).toEqual([
        ["rota 3", "rota 2"],
        { bodies: ["rota 1"], cursor: null },
    ]);
});

test("continues after a page in which no candidate matched", async () => {
    const { anna, channelId } = await createChatWithBodies(["rota"]);
    server.clock.advance(1000);
    await Promise.all(
        Array.from({ length: 1000 }, () => sendMessage(anna, { body: "rotten", channelId })),
    );

    const first = await searchMessages(anna, "rota");
    const second = await searchMessages(anna, "rota", { cursor: first.cursor });

    expect([first.bodies, second.bodies]).toEqual([[], ["rota"]]);
});

test("can be limited to one channel", async () => {
    const { anna, channelId } = await createChatWithBodies(["rota here"]);
    await sendMessage(anna, { body: "rota elsewhere", channelId: await createChannel(anna) });

    expect((await searchMessages(anna, "rota", { channelId })).bodies).toEqual(["rota here"]);
});

test("finds the new text of an edited message", async () => {
    const { anna, messageId } = await createChatWithBodies(["rota"]);
    await waitForMessageBacklog(server);

    await requestChange(anna, "message:edit", { body: "schedule", messageId });

    expect((await searchMessages(anna, "schedule")).bodies).toEqual(["schedule"]);
});

test("removes the index entry of a deleted message", async () => {
    const { anna, channelId, messageId } = await createChatWithBodies(["rota"]);
    await waitForMessageBacklog(server);

    await requestChange(anna, "message:delete", { messageId });

    const entries = server.context.database
        .selectFrom("messageSearchEntries")
        .selectAll()
        .where("channelId", "=", channelId);
    await expect.poll(() => entries.execute()).toEqual([]);
});
