import type { RevocationListener } from "../../src/hooks/revocation.ts";

import { expect, onTestFinished, test, vi } from "vitest";

import { createAdminAndMember, listAuditActions } from "../support/accounts.ts";
import { addDevice, createMember } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "silent" });

function addListener(listener: RevocationListener) {
    server.context.revocationListeners.push(listener);
    onTestFinished(() => {
        server.context.revocationListeners.pop();
    });
}

test("pages through a member's devices", async () => {
    const member = await createMember(server);
    const otherDevice = await addDevice(server, member);
    const path = `/members/${member.id}/devices`;

    const { body: firstPage } = await member.http.get(path).query({ limit: 1 });
    const { body: secondPage } = await member.http
        .get(path)
        .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: otherDevice.caller.deviceId }]);
    expect(secondPage).toMatchObject({ items: [{ id: member.caller.deviceId }], nextCursor: null });
});

test("removes only the revoked device from the list", async () => {
    const member = await createMember(server);
    const otherDevice = await addDevice(server, member);

    await member.http.delete(`/devices/${otherDevice.caller.deviceId}`);

    const { body } = await member.http.get(`/members/${member.id}/devices`);
    expect(body.items).toMatchObject([{ id: member.caller.deviceId }]);
});

test("closes the socket of a revoked device", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const events = recordEvents(await connectSocket(server, member), "session:ended");

    await admin.http.delete(`/devices/${member.caller.deviceId}`);

    await expect.poll(() => events).toEqual([{ code: "device_revoked" }]);
});

test("audits a repeated revocation once", async () => {
    const { admin, member } = await createAdminAndMember(server);

    await admin.http.delete(`/devices/${member.caller.deviceId}`).expect(204);
    await admin.http.delete(`/devices/${member.caller.deviceId}`).expect(204);

    expect(await listAuditActions(server, admin.orgId)).toEqual(["device.revoke"]);
});

test("tells listeners which devices a deactivation revoked", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const afterCommit = vi.fn();
    addListener({ afterCommit });

    await admin.http.post(`/members/${member.id}/deactivate`);

    expect(afterCommit).toHaveBeenCalledExactlyOnceWith({
        deviceIds: [member.caller.deviceId],
        orgId: member.orgId,
        reason: "deactivated",
        userId: member.id,
    });
});

test("rolls a sign-out back when a listener fails before the commit", async () => {
    const member = await createMember(server);
    addListener({ beforeCommit: () => Promise.reject(new Error("The listener failed")) });

    await member.http.post("/auth/logout").expect(500);

    expect(await member.http.get("/me")).toMatchObject({ status: 200 });
});
