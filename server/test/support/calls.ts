import type { Socket } from "socket.io-client";

import type { DevServer } from "../../dev/dev-server.ts";
import type { Meeting } from "../../src/modules/calls/meetings.ts";
import type { RoomState } from "../../src/modules/calls/room/events.ts";
import type { Admission } from "../../src/modules/calls/schemas.ts";
import type { ChatMember } from "./chat.ts";
import type { TestMember } from "./members.ts";

import { randomUUID } from "node:crypto";

import { io } from "socket.io-client";
import supertest from "supertest";
import { expect, onTestFinished } from "vitest";

import { getCallLinkToken } from "../../dev/fixtures/calls.ts";
import { addMilliseconds, HOUR_MS } from "../../src/clock.ts";
import { saveMeetingCall } from "../../src/modules/calls/index.ts";
import { connectMember } from "./chat.ts";
import { recordEvents } from "./sockets.ts";

export interface RoomClient extends Admission {
    closeEvents: { code: string }[];
    getState: () => RoomState | undefined;
    listParticipantIds: () => string[] | undefined;
    socket: Socket;
}

/** Resolves with the first room state, and rejects with the code of a refused handshake. */
export async function connectRoom(
    server: { url: string },
    admission: Admission,
): Promise<RoomClient> {
    const socket = io(`${server.url}/calls`, {
        auth: { token: admission.roomToken },
        forceNew: true,
        reconnection: false,
        transports: ["websocket"],
    });
    onTestFinished(() => void socket.close());
    socket.on("call:ping", () => socket.emit("call:heartbeat", {}));
    const states = recordEvents<RoomState>(socket, "call:participants");
    const closeEvents = recordEvents<{ code: string }>(socket, "call:closed");
    await new Promise((resolve, reject) => {
        socket.once("call:participants", resolve).once("connect_error", reject);
    });
    return {
        ...admission,
        closeEvents,
        getState: () => states.at(-1),
        listParticipantIds: () => states.at(-1)?.participants.map(({ id }) => id),
        socket,
    };
}

export async function joinCall(
    server: DevServer,
    member: ChatMember,
    callId: string,
    linkToken?: string,
) {
    const acknowledgement = await member.socket.emitWithAck("call:join", { callId, linkToken });
    expect(acknowledgement).toMatchObject({ ok: true });
    return connectRoom(server, acknowledgement);
}

export function requestGuestJoin(
    server: { url: string },
    token: string,
    displayName = "F. Bianchi",
) {
    return supertest(server.url).post("/call-links/join").send({ displayName, token });
}

export async function joinGuest(server: DevServer, token: string, displayName?: string) {
    return connectRoom(
        server,
        (await requestGuestJoin(server, token, displayName).expect(200)).body,
    );
}

/** Creates an org whose member `host` is alone in an ad-hoc call. */
export async function startCall(server: DevServer) {
    const host = await connectMember(server);
    const callId: string = (await host.http.post("/calls").send({}).expect(200)).body.id;
    const token = await getCallLinkToken(server.context, callId);
    return { callId, host, hostRoom: await joinCall(server, host, callId), token };
}

/** Each occurrence lasts one hour, and starts the given number of hours from now. */
export async function scheduleMeeting(
    { clock, context }: DevServer,
    host: TestMember,
    startOffsetsHours: number[],
    overrides: Partial<Meeting> = {},
) {
    const cipher = await context.keyRing.getRecordCipher(host.orgId);
    const meeting: Meeting = {
        attendeeIds: [],
        eventId: randomUUID(),
        hostId: host.id,
        isSeries: startOffsetsHours.length > 1,
        occurrences: startOffsetsHours.map((hours) => ({
            end: addMilliseconds(clock.now(), (hours + 1) * HOUR_MS),
            start: addMilliseconds(clock.now(), hours * HOUR_MS),
        })),
        orgId: host.orgId,
        title: "Tumour board",
        ...overrides,
    };
    const callId = await context.database
        .transaction()
        .execute((transaction) => saveMeetingCall(context, transaction, cipher, meeting));
    return { callId, eventId: meeting.eventId, token: await getCallLinkToken(context, callId) };
}
