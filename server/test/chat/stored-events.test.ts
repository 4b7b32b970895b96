import { readFile } from "node:fs/promises";

import { Ajv2020 } from "ajv/dist/2020.js";
import { expect, test } from "vitest";

import {
    connectMember,
    createChat,
    listEvents,
    requestChange,
    sendMessage,
    waitForMessageBacklog,
} from "../support/chat.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Causes each type of channel event, and returns what the actor's socket received. */
async function causeAllEvents() {
    const { anna, channelId, marek } = await createChat(server);
    const sofia = await connectMember(server, { orgId: anna.orgId });
    const socketEvents: { name: string; payload: unknown }[] = [];
    anna.socket.onAny((name, payload) => socketEvents.push({ name, payload }));

    const path = `/channels/${channelId}`;
    const messageId = await sendMessage(anna, { body: "pneumonia", channelId });
    const replyId = await sendMessage(marek, { channelId, parentId: messageId });
    await sendMessage(marek, { body: "tachycardia", channelId });
    await requestChange(anna, "message:edit", { body: "bronchitis", messageId });
    await requestChange(marek, "message:delete", { messageId: replyId });
    for (const isActive of [true, false, true]) {
        await requestChange(marek, "reaction:toggle", { emoji: "🩺", isActive, messageId });
        await requestChange(marek, "message:pin", { isPinned: isActive, messageId });
    }
    await marek.socket.emitWithAck("typing:report", { channelId, parentId: null });
    await anna.http.patch(path).send({ name: "oncology" });
    await anna.http.post(`${path}/members`).send({ userIds: [sofia.id] });
    await anna.http.delete(`${path}/members/${sofia.id}`);
    await anna.http.put(`${path}/read-state`).send({ lastReadSequenceNumber: 2 });
    await anna.http.put(`${path}/mute-state`).send({ isMuted: true });
    await waitForDelivery(anna);
    return { anna, channelId, socketEvents };
}

/** Returns a function that lists the violations of a schema under `components` in openapi.json. */
async function createSchemaChecker() {
    const document = JSON.parse(
        await readFile(new URL("../../openapi.json", import.meta.url), "utf8"),
    );
    const ajv = new Ajv2020({ strict: false, validateFormats: false }).addSchema(
        document,
        "openapi",
    );
    return (schemaPath: string, value: unknown) =>
        ajv.validate(`openapi#/components/schemas/${schemaPath}`, value) ? [] : [ajv.errorsText()];
}

test("emits only events that match openapi.json", async () => {
    const listViolations = await createSchemaChecker();

    const { socketEvents } = await causeAllEvents();

    expect(socketEvents.length).toBeGreaterThan(10);
    expect(
        socketEvents.flatMap(({ name, payload }) =>
            listViolations(`ServerEvents/properties/${name}`, payload),
        ),
    ).toEqual([]);
});

test("returns each type of event from the log as openapi.json describes it", async () => {
    const listViolations = await createSchemaChecker();
    const { anna, channelId } = await causeAllEvents();

    const events = await listEvents(anna, channelId);

    expect(new Set(events.map((event) => event.type)).size).toBe(10);
    expect(events.flatMap((event) => listViolations("ChannelEvent", event))).toEqual([]);
});

test("leaves no message text, emoji or channel name in a pg_dump", async () => {
    const { anna } = await causeAllEvents();
    await waitForMessageBacklog(server);
    const memberTexts = ["pneumonia", "bronchitis", "tachycardia", "🩺", "oncology"];

    // The member directory is readable by design, which shows that the dump has data.
    expect(await findTextsInDump(server, [...memberTexts, anna.email])).toEqual([anna.email]);
});
