import type { TestMember } from "../support/members.ts";

import { expect, test } from "vitest";

import { simulateConnection } from "../../dev/fixtures/calls.ts";
import { RING_TIMEOUT_MS } from "../../src/modules/calls/limits.ts";
import { expireRingingCalls } from "../../src/modules/calls/ringing.ts";
import { openDirectMessage } from "../../src/modules/chat/index.ts";
import { connectRoom, joinCall, scheduleMeeting } from "../support/calls.ts";
import { createChat } from "../support/chat.ts";
import { recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function startDirectCall() {
    const { anna, marek } = await createChat(server);
    const notifications = recordEvents(marek.socket, "notification:new");
    const { id: channelId } = await openDirectMessage(server.context, anna.caller, marek.id);
    const callId: string = (await anna.http.post("/calls").send({ channelId })).body.id;
    const admission = await anna.socket.emitWithAck("call:join", { callId });
    return { admission, anna, callId, marek, notifications };
}

async function listOutcomes(member: TestMember): Promise<string[]> {
    const { items } = (await member.http.get("/calls/recent")).body;
    return items.map(({ outcome }: { outcome: string }) => outcome);
}

test("gives two members who start a call in one channel at once the same call", async () => {
    const { anna, channelId, marek } = await createChat(server);

    const [first, second] = await Promise.all(
        [anna, marek].map(({ http }) => http.post("/calls").send({ channelId }).expect(200)),
    );

    expect(first?.body.id).toBe(second?.body.id);
});

test("rings the other member of a DM", async () => {
    const { anna, callId, marek, notifications } = await startDirectCall();

    await expect
        .poll(() => notifications)
        .toMatchObject([{ actorId: anna.id, kind: "call", targetId: callId }]);
    expect((await marek.http.get("/calls/live")).body.items).toMatchObject([
        { ringingUserId: marek.id },
    ]);
});

test("stops ringing when the callee joins", async () => {
    const { callId, marek } = await startDirectCall();

    await joinCall(server, marek, callId);

    expect((await marek.http.get(`/calls/${callId}`)).body.ringingUserId).toBeNull();
});

test("tells the caller that the call was declined", async () => {
    const { admission, callId, marek } = await startDirectCall();
    const room = await connectRoom(server, admission);

    await marek.http.post(`/calls/${callId}/decline`).expect(204);

    await expect.poll(() => room.closeEvents).toEqual([{ code: "call_declined" }]);
    expect(await listOutcomes(marek)).toEqual(["declined"]);
});

test("records a missed call when nobody answers", async () => {
    const { admission, anna, marek } = await startDirectCall();
    await simulateConnection(server.context, admission.participantId);

    server.clock.advance(RING_TIMEOUT_MS);
    await expireRingingCalls(server.context);

    expect(await listOutcomes(marek)).toEqual(["missed"]);
    expect(await listOutcomes(anna)).toEqual(["unanswered"]);
});

test("pages an attendee's occurrences of the next seven days", async () => {
    const { anna, marek } = await createChat(server);
    await scheduleMeeting(server, anna, [-5, 1, 25, 49, 200], { attendeeIds: [marek.id] });

    const firstPage = (await marek.http.get("/calls/upcoming").query({ limit: 2 })).body;
    const secondPage = (
        await marek.http.get("/calls/upcoming").query({ cursor: firstPage.nextCursor })
    ).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject(
        Array(3).fill({ attendeeCount: 2, title: "Tumour board" }),
    );
});
