import { expect, test } from "vitest";

import { connectRoom, joinCall, joinGuest, startCall } from "../support/calls.ts";
import { connectMember } from "../support/chat.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function startCallWithWaitingGuest() {
    const call = await startCall(server);
    const colleague = await connectMember(server, { orgId: call.host.orgId });
    const colleagueRoom = await joinCall(server, colleague, call.callId, call.token);
    await call.host.http.patch(`/calls/${call.callId}`).send({ isAdmissionRequired: true });
    const guest = await joinGuest(server, call.token);
    const admissionPath = `/calls/${call.callId}/participants/${guest.participantId}/admission`;
    return { ...call, admissionPath, colleague, colleagueRoom, guest };
}

test("gives a waiting guest neither the participants nor media", async () => {
    const { guest } = await startCallWithWaitingGuest();

    expect(guest.getState()).toMatchObject({
        participants: [],
        self: { isAdmitted: false },
        waitingGuests: [],
    });
    expect(await guest.socket.emitWithAck("media:connect", {})).toEqual({
        code: "forbidden",
        ok: false,
    });
});

test("adds a guest to the call on admission", async () => {
    const { admissionPath, guest, host } = await startCallWithWaitingGuest();

    await host.http.post(admissionPath).send({ isAdmitted: true }).expect(204);

    await expect.poll(guest.listParticipantIds).toContain(guest.participantId);
});

test("closes the socket of a refused guest", async () => {
    const { admissionPath, guest, host } = await startCallWithWaitingGuest();

    await host.http.post(admissionPath).send({ isAdmitted: false }).expect(204);

    await expect.poll(() => guest.closeEvents).toEqual([{ code: "removed_from_call" }]);
});

test("rejects the room token of a refused guest", async () => {
    const { admissionPath, guest, host } = await startCallWithWaitingGuest();

    await host.http.post(admissionPath).send({ isAdmitted: false }).expect(204);

    await expect(connectRoom(server, guest)).rejects.toThrow("removed_from_call");
});

test("lets another member admit guests only while the host is absent", async () => {
    const { admissionPath, colleague, colleagueRoom, hostRoom } = await startCallWithWaitingGuest();
    await colleague.http.post(admissionPath).send({ isAdmitted: true }).expect(403);

    hostRoom.socket.emit("call:leave", {});

    await expect.poll(() => colleagueRoom.getState()?.waitingGuests).toHaveLength(1);
    await colleague.http.post(admissionPath).send({ isAdmitted: true }).expect(204);
});

test("refuses the host's controls to another participant", async () => {
    const { callId, colleague, hostRoom } = await startCallWithWaitingGuest();
    const hostPath = `/calls/${callId}/participants/${hostRoom.participantId}`;

    await colleague.http.post(`${hostPath}/mute`).expect(403);
    await colleague.http.delete(hostPath).expect(403);
    await colleague.http.post(`/calls/${callId}/link`).expect(403);
    await colleague.http.patch(`/calls/${callId}`).send({ isAdmissionRequired: false }).expect(403);
});

test("does not let a removed member join again", async () => {
    const { callId, colleague, colleagueRoom, host, token } = await startCallWithWaitingGuest();

    await host.http
        .delete(`/calls/${callId}/participants/${colleagueRoom.participantId}`)
        .expect(204);

    expect(await colleague.socket.emitWithAck("call:join", { callId, linkToken: token })).toEqual({
        code: "removed_from_call",
        ok: false,
    });
});

test("makes a removed guest wait for admission on return", async () => {
    const { callId, host, token } = await startCall(server);
    const { participantId } = await joinGuest(server, token);

    await host.http.delete(`/calls/${callId}/participants/${participantId}`).expect(204);

    expect((await joinGuest(server, token)).getState()?.self.isAdmitted).toBe(false);
});
