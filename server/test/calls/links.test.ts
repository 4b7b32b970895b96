import supertest from "supertest";
import { expect, test, vi } from "vitest";

import { ApiError } from "../../src/api/api-error.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/clock.ts";
import { cancelMeetingCall } from "../../src/modules/calls/index.ts";
import {
    joinCall,
    joinGuest,
    requestGuestJoin,
    scheduleMeeting,
    startCall,
} from "../support/calls.ts";
import { connectMember } from "../support/chat.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { createMember } from "../support/members.ts";
import { connectSocket } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ APP_DOWNLOAD_URL: "https://apps.example/kontor" });

async function getLinkStatus(token: string, elapsedMs = 0): Promise<string> {
    server.clock.advance(elapsedMs);
    return (await requestGuestJoin(server, token)).body.code ?? "valid";
}

test.each([
    { elapsedMs: DAY_MS - MINUTE_MS, expected: "valid" },
    { elapsedMs: DAY_MS, expected: "call_link_expired" },
])("an ad-hoc link is $expected after $elapsedMs ms", async ({ elapsedMs, expected }) => {
    const { http } = await createMember(server);
    const callId: string = (await http.post("/calls").send({})).body.id;
    const { hash } = new URL((await http.get(`/calls/${callId}/link`)).body.url);

    expect(await getLinkStatus(hash.slice(1), elapsedMs)).toBe(expected);
});

test.each([
    { elapsedHours: 0, expected: "valid", starts: [48] },
    { elapsedHours: 49.9, expected: "valid", starts: [48] },
    { elapsedHours: 50, expected: "call_link_expired", starts: [48] },
    { elapsedHours: 25.9, expected: "valid", starts: [24, 48] },
    { elapsedHours: 26, expected: "call_link_inactive", starts: [24, 48] },
    { elapsedHours: 47, expected: "valid", starts: [24, 48] },
])("the link of meetings at hours $starts is $expected at hour $elapsedHours", async (row) => {
    const { token } = await scheduleMeeting(server, await createMember(server), row.starts);

    expect(await getLinkStatus(token, row.elapsedHours * HOUR_MS)).toBe(row.expected);
});

test("moves the link with its meeting", async () => {
    const host = await createMember(server);
    const { eventId, token } = await scheduleMeeting(server, host, [1]);

    await scheduleMeeting(server, host, [72], { eventId });

    expect(await getLinkStatus(token, 72 * HOUR_MS)).toBe("valid");
});

test("ends the link of a cancelled meeting", async () => {
    const { eventId, token } = await scheduleMeeting(server, await createMember(server), [1]);

    await server.context.database
        .transaction()
        .execute((transaction) => cancelMeetingCall(server.context, transaction, eventId));

    expect(await getLinkStatus(token)).toBe("call_link_expired");
});

test("starts a meeting again from its link after everyone left", async () => {
    const { token } = await scheduleMeeting(server, await createMember(server), [0]);
    const firstGuest = await joinGuest(server, token);
    firstGuest.socket.emit("call:leave", {});
    await expect.poll(() => firstGuest.socket.connected).toBe(false);

    const secondGuest = await joinGuest(server, token);

    expect(secondGuest.listParticipantIds()).toEqual([secondGuest.participantId]);
});

test("revokes the old link when the host replaces it", async () => {
    const { callId, host, token } = await startCall(server);

    const { hash } = new URL((await host.http.post(`/calls/${callId}/link`)).body.url);

    expect(await getLinkStatus(token)).toBe("call_link_revoked");
    expect(await getLinkStatus(hash.slice(1))).toBe("valid");
});

test("admits an uninvited colleague by link under their own name", async () => {
    const { callId, host, token } = await startCall(server);
    const colleague = await connectMember(server, { orgId: host.orgId });

    const room = await joinCall(server, colleague, callId, token);

    expect(room.getState()?.participants[1]).toMatchObject({ userId: colleague.id });
});

test("does not admit another org's member as a member", async () => {
    const { callId, token } = await startCall(server);
    const { socket } = await connectMember(server);

    expect(await socket.emitWithAck("call:join", { callId, linkToken: token })).toEqual({
        code: "not_found",
        ok: false,
    });
});

test("gives a guest's tokens no access to the API or the member socket", async () => {
    const { token } = await startCall(server);
    const { roomToken } = await joinGuest(server, token);

    for (const accessToken of [token, roomToken]) {
        await supertest(server.url)
            .get("/calls/live")
            .auth(accessToken, { type: "bearer" })
            .expect(401);
        await expect(connectSocket(server, { accessToken })).rejects.toThrow("unauthenticated");
    }
});

test("offers the app and APP_DOWNLOAD_URL on the link's page", async () => {
    const { text } = await supertest(server.url).get("/call").expect(200);

    expect(text).toContain('href="kontor://call?server=');
    expect(text).toContain('href="https://apps.example/kontor"');
});

test("keeps a meeting's call working, without its title, while the org key is unavailable", async () => {
    const { token } = await scheduleMeeting(server, await createMember(server), [0]);
    const keyFailure = vi
        .spyOn(server.context.keyRing, "getRecordCipher")
        .mockRejectedValue(new ApiError("org_key_unavailable", "The key was revoked"));

    const preview = await supertest(server.url).post("/call-links/preview").send({ token });
    const guest = await joinGuest(server, token).finally(() => keyFailure.mockRestore());

    expect(preview.body.title).toBeNull();
    expect(guest.getState()?.self.isAdmitted).toBe(true);
});

test("stores no title, guest name or token in readable form", async () => {
    const { token } = await scheduleMeeting(server, await createMember(server), [0]);

    const { roomToken } = await joinGuest(server, token, "Federica Bianchi");

    expect(await findTextsInDump(server, ["Tumour board", "Federica", token, roomToken])).toEqual(
        [],
    );
});
