import supertest from "supertest";
import { expect, test } from "vitest";

import { createAdminAndMember, getAccount, listAuditActions, signIn } from "../support/accounts.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

function discoverOrg(email: string) {
    return supertest(server.url).post("/auth/discover").send({ email });
}

test("finds the org by domain, whether or not the address has an account", async () => {
    const { email, orgId } = await createMember(server);

    const response = await discoverOrg(` Unknown.${email.toUpperCase()} `);

    expect(response.body).toMatchObject({ method: "password", orgId });
});

test("answers an unknown domain with 404", async () => {
    expect(await discoverOrg("anna@unknown.example")).toMatchObject({
        status: 404,
        body: { message: "No organisation found" },
    });
});

test("returns an access token for the member", async () => {
    const member = await createMember(server);

    const { body } = await signIn(server, member);

    expect(await getAccount(server, body.accessToken)).toMatchObject({
        body: { member: { id: member.id } },
    });
});

test("ignores capitals and surrounding spaces in the address", async () => {
    const member = await createMember(server, { email: "anna@capitals.example" });

    const response = await signIn(server, { ...member, email: " Anna@Capitals.example " });

    expect(response.body.userId).toBe(member.id);
});

test("accepts a password with a decomposed umlaut", async () => {
    const member = await createMember(server, { password: "grüne Übergabe 7" });

    const response = await signIn(server, {
        ...member,
        password: member.password.normalize("NFD"),
    });

    expect(response.status).toBe(200);
});

test("answers a wrong password and an unknown address alike", async () => {
    const { email } = await createMember(server);

    const wrongPassword = await signIn(server, { email, password: "wrong" });
    const unknownAddress = await signIn(server, { email: `unknown.${email}`, password: "wrong" });

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test("audits failed and successful sign-ins", async () => {
    const member = await createMember(server);

    await signIn(server, { ...member, password: "wrong" });
    await signIn(server, member);

    expect(await listAuditActions(server, member.orgId)).toEqual([
        "auth.sign_in_failed",
        "auth.sign_in",
    ]);
});

test("keeps the member's own device", async () => {
    const member = await createMember(server);
    const { deviceId } = member.caller;

    expect(await signIn(server, { ...member, deviceId })).toMatchObject({ body: { deviceId } });
});

test("ends the device's earlier session", async () => {
    const member = await createMember(server);

    await signIn(server, { ...member, deviceId: member.caller.deviceId });

    expect(await member.http.get("/me")).toMatchObject({ body: { code: "session_expired" } });
});

test("ignores the deviceId of another member", async () => {
    const { admin, member } = await createAdminAndMember(server);

    const { body } = await signIn(server, { ...member, deviceId: admin.caller.deviceId }).expect(
        200,
    );

    expect(body.deviceId).not.toBe(admin.caller.deviceId);
});

test("ignores the deviceId of a revoked device", async () => {
    const member = await createMember(server);
    await member.http.post("/auth/logout").expect(204);

    const { body } = await signIn(server, { ...member, deviceId: member.caller.deviceId }).expect(
        200,
    );

    expect(body.deviceId).not.toBe(member.caller.deviceId);
});

test("refuses a deactivated member", async () => {
    const { admin, member } = await createAdminAndMember(server);
    await admin.http.post(`/members/${member.id}/deactivate`);

    expect(await signIn(server, member)).toMatchObject({
        status: 401,
        body: { code: "deactivated" },
    });
});

test("audits a deactivated member's attempt as a failed sign-in", async () => {
    const { admin, member } = await createAdminAndMember(server);
    await admin.http.post(`/members/${member.id}/deactivate`);

    await signIn(server, member);

    expect(await listAuditActions(server, member.orgId)).toContain("auth.sign_in_failed");
});
