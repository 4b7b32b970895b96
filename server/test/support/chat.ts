import type { Socket } from "socket.io-client";

import type { DevServer } from "../../dev/dev-server.ts";
import type { Channel } from "../../src/modules/chat/channels/schemas.ts";
import type { ChannelEvent } from "../../src/modules/chat/events/schemas.ts";
import type { Message } from "../../src/modules/chat/messages/schemas.ts";
import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { createMember } from "./members.ts";
import { connectSocket } from "./sockets.ts";

export interface ChatMember extends TestMember {
    socket: Socket;
}

interface MessageFields {
    attachments?: Message["attachments"];
    body?: string;
    channelId: string;
    ciphertext?: string;
    id?: string;
    mentionedUserIds?: string[];
    parentId?: string;
}

export async function connectMember(
    server: DevServer,
    options?: Parameters<typeof createMember>[1],
): Promise<ChatMember> {
    const member = await createMember(server, options);
    return { ...member, socket: await connectSocket(server, member) };
}

/** Returns the channel's id. */
export async function createChannel(
    creator: TestMember,
    members: TestMember[] = [],
    name = "ward-4",
): Promise<string> {
    const memberIds = members.map((member) => member.id);
    return (await creator.http.post("/channels").send({ memberIds, name }).expect(200)).body.id;
}

/** Creates an org in which `anna` has created a channel with `marek`. */
export async function createChat(
    server: DevServer,
): Promise<{ anna: ChatMember; channelId: string; marek: ChatMember }> {
    const anna = await connectMember(server);
    const marek = await connectMember(server, { orgId: anna.orgId });
    return { anna, channelId: await createChannel(anna, [marek]), marek };
}

/** Returns the acknowledgement. */
export function requestSend({ socket }: ChatMember, fields: MessageFields): Promise<unknown> {
    return socket.emitWithAck("message:send", { body: "hello", id: randomUUID(), ...fields });
}

/** Returns the message's id. */
export async function sendMessage(member: ChatMember, fields: MessageFields): Promise<string> {
    const id = randomUUID();
    expect(await requestSend(member, { ...fields, id })).toMatchObject({ ok: true });
    return id;
}

/** Emits an operation on a message, and returns the acknowledgement. */
export function requestChange(
    { socket }: ChatMember,
    eventName: string,
    payload: object,
): Promise<unknown> {
    return socket.emitWithAck(eventName, { operationId: randomUUID(), ...payload });
}

export async function getChannel({ http }: TestMember, channelId: string): Promise<Channel> {
    return (await http.get(`/channels/${channelId}`).expect(200)).body;
}

export async function getMessage({ http }: TestMember, messageId: string): Promise<Message> {
    return (await http.get(`/messages/${messageId}`).expect(200)).body;
}

/** Newest first. */
export async function listMessages(
    { http }: TestMember,
    channelId: string,
    query = {},
): Promise<Message[]> {
    return (await http.get(`/channels/${channelId}/messages`).query(query).expect(200)).body.items;
}

export async function listEvents(
    { http }: TestMember,
    channelId: string,
    after = 0,
): Promise<ChannelEvent[]> {
    return (
        await http.get(`/channels/${channelId}/events`).query({ after, limit: 200 }).expect(200)
    ).body.items;
}

/** Waits until all messages are indexed and their notifications are sent. */
export async function waitForMessageBacklog({ context }: DevServer): Promise<void> {
    await expect
        .poll(() => context.database.selectFrom("messageBacklog").select("id").execute())
        .toEqual([]);
}
