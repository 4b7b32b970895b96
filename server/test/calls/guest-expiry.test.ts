import { expect, test } from "vitest";

import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/clock.ts";
import { evictExpiredGuests } from "../../src/modules/calls/participants/eviction.ts";
import { connectRoom, joinCall, joinGuest, scheduleMeeting } from "../support/calls.ts";
import { connectMember } from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** The meeting's first occurrence ends in an hour, and its link an hour later. */
async function startMeetingWithGuest(startOffsetsHours = [0]) {
    const host = await connectMember(server);
    const { callId, token } = await scheduleMeeting(server, host, startOffsetsHours);
    const hostRoom = await joinCall(server, host, callId);
    return { callId, guest: await joinGuest(server, token), host, hostRoom };
}

/** Leaves the server's clock alone, because advancing it would time out every slot. */
function evictGuestsAfter(elapsedMs: number): Promise<void> {
    const clock = { now: () => addMilliseconds(server.clock.now(), elapsedMs) };
    return evictExpiredGuests({ ...server.context, clock });
}

test.each([
    { kind: "meeting", starts: [0] },
    { kind: "series", starts: [0, 24] },
])("takes only the guest out of a $kind an hour after its end", async ({ starts }) => {
    const { guest, hostRoom } = await startMeetingWithGuest(starts);

    await evictGuestsAfter(2 * HOUR_MS);

    await expect.poll(() => guest.closeEvents).toEqual([{ code: "call_link_expired" }]);
    await expect.poll(hostRoom.listParticipantIds).toEqual([hostRoom.participantId]);
});

test("keeps a guest until the link expires", async () => {
    const { callId, host } = await startMeetingWithGuest();

    await evictGuestsAfter(2 * HOUR_MS - MINUTE_MS);

    expect((await host.http.get(`/calls/${callId}`)).body.participantCount).toBe(2);
});

test("refuses the room token of an evicted guest", async () => {
    const { guest } = await startMeetingWithGuest();

    await evictGuestsAfter(2 * HOUR_MS);

    await expect(connectRoom(server, guest)).rejects.toThrow("call_link_expired");
});

test("deletes the name of an evicted guest", async () => {
    const { guest } = await startMeetingWithGuest();

    await evictGuestsAfter(2 * HOUR_MS);

    const row = await server.context.database
        .selectFrom("callParticipants")
        .select("encryptedGuestName")
        .where("id", "=", guest.participantId)
        .executeTakeFirst();
    expect(row).toEqual({ encryptedGuestName: null });
});

test("ends a call that held only guests", async () => {
    const host = await connectMember(server);
    const { callId, token } = await scheduleMeeting(server, host, [0]);
    await joinGuest(server, token);

    await evictGuestsAfter(2 * HOUR_MS);

    expect((await host.http.get(`/calls/${callId}`)).body.status).toBe("ended");
});
