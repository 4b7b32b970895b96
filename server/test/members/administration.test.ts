import { expect, test } from "vitest";

import { createAdminAndMember, listAuditActions, signIn } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const LAST_ADMIN = { status: 409, body: { code: "last_admin" } };

async function createReactivatedMember() {
    const { admin, member } = await createAdminAndMember(server);
    await admin.http.post(`/members/${member.id}/deactivate`).expect(204);
    await admin.http.post(`/members/${member.id}/reactivate`).expect(204);
    return member;
}

test("refuses a deactivated member's next request", async () => {
    const { admin, member } = await createAdminAndMember(server);

    await admin.http.post(`/members/${member.id}/deactivate`);

    expect(await member.http.get("/me")).toMatchObject({
        status: 401,
        body: { code: "deactivated" },
    });
});

test("closes a deactivated member's socket", async () => {
    const { admin, member } = await createAdminAndMember(server);
    const socket = await connectSocket(server, member);
    const events = recordEvents(socket, "session:ended");

    await admin.http.post(`/members/${member.id}/deactivate`);

    await expect.poll(() => socket.connected).toBe(false);
    expect(events).toEqual([{ code: "deactivated" }]);
});

test("lets a reactivated member sign in", async () => {
    expect(await signIn(server, await createReactivatedMember())).toMatchObject({ status: 200 });
});

test("restores no session with a reactivation", async () => {
    const member = await createReactivatedMember();

    expect(await member.http.get("/me")).toMatchObject({ body: { code: "device_revoked" } });
});

test("audits deactivation and reactivation", async () => {
    const { orgId } = await createReactivatedMember();

    expect(await listAuditActions(server, orgId)).toEqual([
        "member.deactivate",
        "member.reactivate",
    ]);
});

test("applies a new role to the running session", async () => {
    const { admin, member } = await createAdminAndMember(server);

    await admin.http.put(`/members/${member.id}/role`).send({ role: "admin" });

    expect(await member.http.get("/audit")).toMatchObject({ status: 200 });
});

test("refuses to deactivate the last admin", async () => {
    const { admin } = await createAdminAndMember(server);

    expect(await admin.http.post(`/members/${admin.id}/deactivate`)).toMatchObject(LAST_ADMIN);
});

test("refuses to demote the last admin", async () => {
    const { admin } = await createAdminAndMember(server);

    expect(
        await admin.http.put(`/members/${admin.id}/role`).send({ role: "member" }),
    ).toMatchObject(LAST_ADMIN);
});

test("keeps one admin when two give up the role concurrently", async () => {
    const first = await createMember(server, { role: "admin" });
    const second = await createMember(server, { orgId: first.orgId, role: "admin" });

    const responses = await Promise.all(
        [first, second].map(({ http, id }) =>
            http.put(`/members/${id}/role`).send({ role: "member" }),
        ),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([204, 409]);
});
