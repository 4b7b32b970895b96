import { expect, test } from "vitest";

import { addSimulatedGuest, fillCall } from "../../dev/fixtures/calls.ts";
import { HEARTBEAT_TIMEOUT_MS } from "../../src/modules/calls/limits.ts";
import { expireSlots } from "../../src/modules/calls/participants/eviction.ts";
import { listAuditActions } from "../support/accounts.ts";
import { connectRoom, joinCall, joinGuest, requestGuestJoin, startCall } from "../support/calls.ts";
import { addDevice, createMember } from "../support/members.ts";
import { connectSocket } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Returns a guest whose slot timed out in a call that continues. */
async function createTimedOutGuest() {
    const { callId, host, token } = await startCall(server);
    await addSimulatedGuest(server.context, callId, "Ada Berg");
    const admission = (await requestGuestJoin(server, token)).body;
    server.clock.advance(HEARTBEAT_TIMEOUT_MS);
    await expireSlots(server.context);
    return { admission, callId, host };
}

test.each(["call.start", "call.guest_join"])("audits %s once", async (expectedAction) => {
    const { host, token } = await startCall(server);

    await joinGuest(server, token);

    const actions = await listAuditActions(server, host.orgId);
    expect(actions.filter((action) => action === expectedAction)).toHaveLength(1);
});

test("ends the call when the last person leaves", async () => {
    const { callId, host, hostRoom } = await startCall(server);

    hostRoom.socket.emit("call:leave", {});

    await expect.poll(() => hostRoom.socket.connected).toBe(false);
    expect(await host.socket.emitWithAck("call:join", { callId })).toEqual({
        code: "call_ended",
        ok: false,
    });
    expect((await host.http.get("/calls/recent")).body.items).toMatchObject([
        { callId, outcome: "joined" },
    ]);
});

test("moves a member's slot to their second device, even in a full call", async () => {
    const { callId, host, hostRoom } = await startCall(server);
    await fillCall(server.context, callId);
    const tablet = await addDevice(server, host);

    const tabletRoom = await joinCall(
        server,
        { ...tablet, socket: await connectSocket(server, tablet) },
        callId,
    );

    expect(tabletRoom.participantId).toBe(hostRoom.participantId);
    await expect.poll(() => hostRoom.closeEvents).toEqual([{ code: "joined_elsewhere" }]);
});

test("keeps a slot when its replaced socket leaves", async () => {
    const { hostRoom } = await startCall(server);
    const newConnection = await connectRoom(server, hostRoom);

    hostRoom.socket.emit("call:leave", {});

    await expect.poll(() => hostRoom.socket.connected).toBe(false);
    expect(await newConnection.socket.emitWithAck("call:heartbeat", {})).toEqual({ ok: true });
});

test("resumes a slot that timed out", async () => {
    const { admission } = await createTimedOutGuest();

    const room = await connectRoom(server, admission);

    expect(room.listParticipantIds()).toContain(admission.participantId);
});

test("refuses to resume a slot that timed out once the call is full", async () => {
    const { admission, callId } = await createTimedOutGuest();
    await fillCall(server.context, callId);

    await expect(connectRoom(server, admission)).rejects.toThrow("full");
});

test("makes a guest who timed out wait when admission is required", async () => {
    const { admission, callId, host } = await createTimedOutGuest();
    await host.http.patch(`/calls/${callId}`).send({ isAdmissionRequired: true });

    const room = await connectRoom(server, admission);

    expect(room.getState()).toMatchObject({ participants: [], self: { isAdmitted: false } });
});

test("refuses a guest who timed out once the link is replaced", async () => {
    const { admission, callId, host } = await createTimedOutGuest();
    await host.http.post(`/calls/${callId}/link`).expect(200);

    await expect(connectRoom(server, admission)).rejects.toThrow("removed_from_call");
});

test("refuses a guest who timed out once the link has expired", async () => {
    const { admission, callId } = await createTimedOutGuest();
    await server.context.database
        .updateTable("calls")
        .set({ expiresAt: server.clock.now() })
        .where("id", "=", callId)
        .execute();

    await expect(connectRoom(server, admission)).rejects.toThrow("call_link_expired");
});

test("takes a deactivated member out of the call", async () => {
    const { host, hostRoom, token } = await startCall(server);
    const guest = await joinGuest(server, token);
    const admin = await createMember(server, { orgId: host.orgId, role: "admin" });

    await admin.http.post(`/members/${host.id}/deactivate`);

    await expect.poll(guest.listParticipantIds).toEqual([guest.participantId]);
    await expect(connectRoom(server, hostRoom)).rejects.toThrow("call_ended");
});
