import type { TestMember } from "../support/members.ts";

import { expect, test } from "vitest";

import { PROVIDER_SETTINGS } from "../../dev/services/identity-provider.ts";
import { listAuditActions, signIn } from "../support/accounts.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { createMember } from "../support/members.ts";
import { authorizeTest, createSsoOrg, sendCallback, signInWithSso } from "../support/sso.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ LOG_LEVEL: "error" });

const createAdmin = () => createMember(server, { role: "admin" });

async function runTestSignIn(admin: TestMember, values?: Parameters<typeof authorizeTest>[1]) {
    const result = await authorizeTest(admin, values);
    return admin.http.post("/sso/test/callback").send(result);
}

test("cannot be switched on before a test sign-in", async () => {
    const admin = await createAdmin();
    await authorizeTest(admin);

    await admin.http.patch("/sso").send({ ssoEnabled: true }).expect(404);
});

test("stores tested settings without switching SSO on", async () => {
    const { body } = await runTestSignIn(await createAdmin());

    expect(body).toEqual({
        provider: {
            clientId: PROVIDER_SETTINGS.clientId,
            createsMembers: false,
            issuer: PROVIDER_SETTINGS.issuer,
            testedAt: expect.any(String),
        },
        ssoEnabled: false,
    });
});

test("audits the test and the switch", async () => {
    const admin = await createAdmin();
    await runTestSignIn(admin);

    await admin.http.patch("/sso").send({ ssoEnabled: true }).expect(200);

    expect(await listAuditActions(server, admin.orgId)).toEqual(["settings.sso", "settings.sso"]);
});

test("stores the client secret encrypted", async () => {
    const { admin } = await createSsoOrg(server);
    await authorizeTest(admin);

    expect(await findTextsInDump(server, [PROVIDER_SETTINGS.clientSecret])).toEqual([]);
});

test.each([
    ["sso_client_rejected", { clientSecret: "wrong" }],
    ["sso_test_wrong_account", { login: "someone.else@other.example" }],
])("keeps the working settings after a test fails with %s", async (expectedCode, values) => {
    const { admin, member } = await createSsoOrg(server);

    const { body } = await runTestSignIn(admin, values);

    expect(body.code).toBe(expectedCode);
    expect((await signInWithSso(server, member.email)).status).toBe(200);
});

test.each([
    ["origin_not_allowed", server.url],
    ["sso_provider_unreachable", `${PROVIDER_SETTINGS.issuer}/unknown`],
])("answers %s for a wrong issuer", async (expectedCode, issuer) => {
    const admin = await createAdmin();

    const { body } = await admin.http.post("/sso/test").send({ ...PROVIDER_SETTINGS, issuer });

    expect(body.code).toBe(expectedCode);
});

test("accepts the address of the discovery document as the issuer", async () => {
    const issuer = `${PROVIDER_SETTINGS.issuer}/.well-known/openid-configuration`;

    expect((await runTestSignIn(await createAdmin(), { issuer })).status).toBe(200);
});

test("gives no session for the callback of a test", async () => {
    const { admin } = await createSsoOrg(server);

    const { body } = await sendCallback(server, await authorizeTest(admin));

    expect(body.code).toBe("sso_attempt_expired");
});

test("accepts passwords again after SSO is switched off", async () => {
    const { admin, member } = await createSsoOrg(server);

    await admin.http.patch("/sso").send({ ssoEnabled: false }).expect(200);

    await signIn(server, member).expect(200);
});
