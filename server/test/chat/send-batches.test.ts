import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createMessageWriter } from "../../src/modules/chat/sending/message-writer.ts";
import {
    createChat,
    getMessage,
    listEvents,
    listMessages,
    requestChange,
    requestSend,
    sendMessage,
} from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

function createRange(length: number): number[] {
    return Array.from({ length }, (_value, index) => index + 1);
}

describe("batches", () => {
    async function createInsertFactory() {
        const { anna, channelId } = await createChat(server);
        const cipher = await server.context.keyRing.getRecordCipher(anna.orgId);
        return (fields = {}, id = randomUUID()) => ({
            channelId,
            createdAt: new Date().toISOString(),
            encryptedBody: cipher.encryptText(id, "hello").toString("base64"),
            id,
            mentionedUserIds: [],
            parentId: null,
            sessionId: anna.caller.sessionId,
            ...fields,
        });
    }

    test("keep the order of one socket's sends", async () => {
        const { anna, channelId } = await createChat(server);
        const bodies = createRange(40).map(String);

        await Promise.all(bodies.map((body) => sendMessage(anna, { body, channelId })));

        expect((await listMessages(anna, channelId)).map(({ body }) => body).reverse()).toEqual(
            bodies,
        );
    });

    test("store the valid sends beside a refused one", async () => {
        const { anna, channelId } = await createChat(server);
        const channelIds = [channelId, channelId, randomUUID(), channelId];

        const acknowledgements = await Promise.all(
            channelIds.map((id) => requestSend(anna, { channelId: id })),
        );

        expect(acknowledgements).toMatchObject([
            { sequenceNumber: 2 },
            { sequenceNumber: 3 },
            { code: "not_found" },
            { sequenceNumber: 4 },
        ]);
    });

    test("leave no gap for a reply to an unknown parent", async () => {
        const createInsert = await createInsertFactory();
        const inserts = [{}, {}, { parentId: randomUUID() }, {}].map((fields) =>
            createInsert(fields),
        );

        const results = await Promise.all(inserts.map(createMessageWriter(server.context.pool)));

        expect(results).toMatchObject([
            { sequenceNumber: 2, timelineIndex: 1 },
            { sequenceNumber: 3, timelineIndex: 2 },
            { outcome: "not_found" },
            { sequenceNumber: 4, timelineIndex: 3 },
        ]);
    });

    test("number the sends of each channel separately", async () => {
        const [first, second] = [await createInsertFactory(), await createInsertFactory()];
        const inserts = [first(), second(), first(), second(), first()];

        const results = await Promise.all(inserts.map(createMessageWriter(server.context.pool)));

        expect(results).toMatchObject([1, 1, 2, 2, 3].map((timelineIndex) => ({ timelineIndex })));
    });

    test("store a reply that waits in the queue with its parent", async () => {
        const createInsert = await createInsertFactory();
        const parent = createInsert();
        const inserts = [createInsert(), parent, createInsert({ parentId: parent.id })];

        const results = await Promise.all(inserts.map(createMessageWriter(server.context.pool)));

        expect(results.at(-1)).toMatchObject({ outcome: "inserted", timelineIndex: 1 });
    });

    test("store the valid rows beside one that fails the statement", async () => {
        const createInsert = await createInsertFactory();
        const inserts = [{}, {}, { createdAt: "invalid" }, {}].map((fields) =>
            createInsert(fields),
        );

        const results = await Promise.allSettled(
            inserts.map(createMessageWriter(server.context.pool)),
        );

        expect(results.map(({ status }) => status)).toEqual([
            "fulfilled",
            "fulfilled",
            "rejected",
            "fulfilled",
        ]);
    });

    test("store a message once when several writers receive it at once", async () => {
        const createInsert = await createInsertFactory();
        const inserts = createRange(20).map(() => createInsert());
        const writers = createRange(4).map(() => createMessageWriter(server.context.pool));

        const results = await Promise.all(
            writers.flatMap((writeMessage) => inserts.map(writeMessage)),
        );

        const indexes = results.flatMap((result) =>
            result.outcome === "inserted" ? result.timelineIndex : [],
        );
        expect(indexes.sort((left, right) => left - right)).toEqual(createRange(20));
    });

    test("leave no gap beside concurrent changes to a thread's parent", async () => {
        const { anna, channelId, marek } = await createChat(server);
        const parentId = await sendMessage(anna, { channelId });

        await Promise.all(
            createRange(30).map(async (index) => {
                await requestChange(anna, "message:edit", {
                    body: String(index),
                    messageId: parentId,
                });
                await sendMessage(marek, { channelId, parentId });
            }),
        );

        const events = await listEvents(anna, channelId);
        expect(events.map((event) => event.sequenceNumber)).toEqual(createRange(62));
        expect(await getMessage(anna, parentId)).toMatchObject({ replyCount: 30, version: 62 });
    });
});
