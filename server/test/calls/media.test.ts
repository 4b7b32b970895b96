import type { MediaListener, StreamRequest } from "../../src/media/media-server.ts";

import { createHmac } from "node:crypto";

import { afterEach, expect, test, vi } from "vitest";

import { planSubscriptions } from "../../src/media/janus/subscription-plan.ts";
import { joinGuest, startCall } from "../support/calls.ts";
import { recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({
    LOG_LEVEL: "error",
    TURN_SECRET: "turn secret",
    TURN_URLS: "turn:turn.example:3478",
});
const { mediaServer } = server.context;
afterEach(() => void vi.restoreAllMocks());

/** Records what the server asks of the SFU. The client's tests cover real media. */
function interceptMediaSessions(unreachableInstanceIds: string[] = []) {
    const sessions: { instanceId: string; listener: MediaListener; requests: StreamRequest[] }[] =
        [];
    vi.spyOn(mediaServer, "instanceIds", "get").mockReturnValue(["first", "second"]);
    vi.spyOn(mediaServer, "connect").mockImplementation(
        ({ instanceId }, _participantId, listener) => {
            if (unreachableInstanceIds.includes(instanceId)) {
                return Promise.reject(new Error(`${instanceId} is unreachable`));
            }
            const session = { instanceId, listener, requests: [] as StreamRequest[] };
            sessions.push(session);
            return Promise.resolve({
                answer: vi.fn(),
                close: vi.fn(),
                publishFeed: vi.fn(),
                subscribe: (requests) => (session.requests = requests),
                unpublishFeed: vi.fn(),
            });
        },
    );
    return sessions;
}

async function startCallWithSenders(senderCount: number) {
    const sessions = interceptMediaSessions();
    const { hostRoom, token } = await startCall(server);
    await hostRoom.socket.emitWithAck("media:connect", {});
    const senderIds: string[] = [];
    while (senderIds.length < senderCount) {
        const { participantId, socket } = await joinGuest(server, token);
        await socket.emitWithAck("call:update", {
            isCameraOn: true,
            isHandRaised: false,
            isMicrophoneOn: true,
        });
        senderIds.push(participantId);
    }
    const [session] = sessions;
    return {
        hostRoom,
        listSenderIds: () => session?.requests.map(({ participantId }) => participantId),
        senderIds,
        session,
    };
}

test("forwards every microphone in a call of eight", async () => {
    const { listSenderIds, senderIds } = await startCallWithSenders(7);

    await expect.poll(listSenderIds).toEqual(senderIds);
});

test("forwards the earliest and the two latest current speakers in a call of nine", async () => {
    const { listSenderIds, senderIds, session } = await startCallWithSenders(8);

    for (const senderId of senderIds) {
        session?.listener.onSpeaking(senderId, true);
    }

    await expect.poll(listSenderIds).toEqual([senderIds[0], senderIds[7], senderIds[6]]);
});

test("combines simultaneous speaker changes into one update", async () => {
    const { hostRoom, senderIds, session } = await startCallWithSenders(3);
    await expect.poll(hostRoom.listParticipantIds).toHaveLength(4);
    const updates = recordEvents(hostRoom.socket, "call:speakers");

    for (const senderId of senderIds) {
        session?.listener.onSpeaking(senderId, true);
    }

    await expect.poll(() => updates).toEqual([{ participantIds: senderIds.toReversed() }]);
});

test("lowers the video layer and keeps audio on a slow link", async () => {
    const { hostRoom, senderIds, session } = await startCallWithSenders(1);
    await hostRoom.socket.emitWithAck("media:subscribe", {
        videos: [{ layer: 2, participantId: senderIds[0], source: "camera" }],
    });

    session?.listener.onSlowLink();

    await expect
        .poll(() => session?.requests)
        .toMatchObject([{ source: "microphone" }, { layer: 1, source: "camera" }]);
});

test("moves the whole call to another instance when its own is unreachable", async () => {
    const unreachableInstanceIds: string[] = [];
    const sessions = interceptMediaSessions(unreachableInstanceIds);
    const { hostRoom, token } = await startCall(server);
    const closures = recordEvents(hostRoom.socket, "media:closed");
    await hostRoom.socket.emitWithAck("media:connect", {});
    unreachableInstanceIds.push(...sessions.map(({ instanceId }) => instanceId));

    await (await joinGuest(server, token)).socket.emitWithAck("media:connect", {});

    expect(sessions.map(({ instanceId }) => instanceId).toSorted()).toEqual(["first", "second"]);
    await expect.poll(() => closures).toHaveLength(1);
});

test("issues TURN credentials that expire within an hour", async () => {
    interceptMediaSessions();
    const { hostRoom } = await startCall(server);

    const { credential, username } = (await hostRoom.socket.emitWithAck("media:connect", {}))
        .iceServers[0];

    expect(credential).toBe(createHmac("sha1", "turn secret").update(username).digest("base64"));
    expect(Math.ceil((parseInt(username) - Date.now() / 1000) / 3600)).toBe(1);
});

test("reuses a media section for a new speaker", () => {
    const newSpeaker = { feedId: "b", feedMid: "0", layer: 0, type: "audio" };

    const plan = planSubscriptions(
        [{ feedId: "a", mid: "0", setting: 0, type: "audio" }],
        [newSpeaker],
    );

    expect(plan).toMatchObject({ additions: [], switches: [{ mid: "0", stream: newSpeaker }] });
});

test("pauses an unrequested video section instead of reusing it for audio", () => {
    const newSpeaker = { feedId: "b", feedMid: "0", layer: 0, type: "audio" };

    const plan = planSubscriptions(
        [{ feedId: "a", mid: "0", setting: 2, type: "video" }],
        [newSpeaker],
    );

    expect(plan).toMatchObject({ configurations: [{ mid: "0", setting: "paused" }], switches: [] });
});
