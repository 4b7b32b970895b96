import type { TestServer } from "@kontor/testing/server";
import type { TestClient } from "@kontor/testing/test-client";
import type { TestMember } from "@kontor/testing/test-org";

import type { Timeline } from "../src/chat";

import { randomUUID } from "node:crypto";

import { startSocketStandIn } from "@kontor/testing/socket-stand-in";
import { signInTestClient } from "@kontor/testing/test-client";
import { createTestOrg } from "@kontor/testing/test-org";
import { waitUntil } from "@kontor/testing/wait-until";
import { assert, onTestFinished } from "vitest";

import { listChannelOverviews } from "../src/chat/channels/channel-overviews";
import { createConversation } from "../src/chat/conversation/conversation";
import { readTimeline } from "../src/chat/conversation/conversation-items";
import { listOutboxEntries } from "../src/outbox";
import { signInDevice } from "./clients";

export const WHOLE_TIMELINE = { firstIndex: 1, lastIndex: null };

export function getChat(device: TestClient) {
    return device.session.services.chat;
}

/** Creates an org in which `anna` has created a channel with `marek`. Both devices have stored it. */
export async function createChat(server?: TestServer) {
    const org = await createTestOrg(server?.url);
    const members = { anna: await org.createMember(), marek: await org.createMember() };
    const anna = await signInDevice(members.anna);
    const marek = await signInDevice(members.marek);
    return { anna, channelId: await createChannel(anna, [marek]), marek, members, org };
}

export async function createChannel(creator: TestClient, devices: TestClient[]): Promise<string> {
    const memberIds = devices.map((device) => device.session.userId);
    const channelId = await getChat(creator).channels.createChannel({ memberIds, name: "ward-4" });
    await Promise.all([creator, ...devices].map((device) => getChat(device).catchUp.run()));
    return channelId;
}

/** Signs in a device that receives only the socket events that the test delivers. */
export async function signInBufferedDevice(member: TestMember) {
    const { bufferedEvents, close, createSocket } = await startSocketStandIn(member.serverUrl);
    onTestFinished(close);
    const device = await signInTestClient(member, { createSocket });
    onTestFinished(device.close);
    await getChat(device).presence.refresh();
    await getChat(device).catchUp.run();
    return { bufferedEvents, device };
}

/** Waits until the server has accepted or refused each queued operation. */
export async function waitForOutbox(device: TestClient): Promise<void> {
    await waitUntil(async () => {
        const entries = await listOutboxEntries(device.session.database);
        return entries.every((entry) => entry.errorCode !== null);
    });
}

/** Sends through the outbox, and resolves when the server has answered. */
export async function sendMessage(device: TestClient, message: Timeline & { body: string }) {
    const id = await getChat(device).messages.sendMessage(message);
    await waitForOutbox(device);
    return { channelId: message.channelId, id };
}

/** Sends the bodies "1" to `messageCount` at once, and resolves a function from body to message. */
export async function sendNumberedMessages(
    device: TestClient,
    timeline: Timeline,
    messageCount: number,
) {
    const messages = listNumbers(1, messageCount).map((body) => ({
        ...timeline,
        body,
        id: randomUUID(),
    }));
    await Promise.all(
        messages.map((message) => device.session.realtime.request("message:send", message)),
    );
    return (messageNumber: number) => {
        const message = messages[messageNumber - 1];
        assert(message, `messageNumber ${messageNumber} exceeds messageCount ${messageCount}`);
        return message;
    };
}

export function listNumbers(first: number, last: number): string[] {
    return Array.from({ length: last - first + 1 }, (_value, index) => String(first + index));
}

/** Reads every stored and unsent message of `timeline`, without a request. */
export async function readMessages(device: TestClient, timeline: Timeline) {
    return (await readTimeline(device.session, timeline, WHOLE_TIMELINE)).messages;
}

export async function readBodies(device: TestClient, channelId: string) {
    return (await readMessages(device, { channelId })).map((message) => message.body);
}

export async function readOverview(device: TestClient, channelId: string) {
    return (await listChannelOverviews(device.session, channelId))[0];
}

/** Opens a conversation as its screen does. */
export async function openConversation(device: TestClient, timeline: Timeline, messageId?: string) {
    const conversation = createConversation(device.session, timeline);
    onTestFinished(conversation.reopenOnRewind());
    await conversation.open(messageId);
    return {
        ...conversation,
        async readContent() {
            const { errorCode, range } = conversation.store.getState();
            assert(range, `The conversation failed to open with errorCode ${String(errorCode)}`);
            const content = await conversation.readContent(range);
            return { ...content, bodies: content.items.map((item) => item.message.body) };
        },
    };
}
