import { expect, test } from "vitest";

import { renewTransitToken } from "../../src/modules/keys/transit.ts";
import { listAuditActions } from "../support/accounts.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";
import {
    connectTestKey,
    createByokOrg,
    createTestKey,
    getKeyState,
    KEY_SERVICE_ENVIRONMENT,
    waitForRewrap,
} from "../support/transit.ts";

const server = await startTestServer(KEY_SERVICE_ENVIRONMENT);

test("shows the key reference and the last verification of a connected key", async () => {
    const { admin, key } = await createByokOrg(server);

    expect(await getKeyState(admin)).toMatchObject({
        byokKeyRef: key.connection.keyRef,
        byokStatus: "active",
        lastVerifiedAt: expect.any(String),
    });
});

test("audits the connection", async () => {
    const { admin } = await createByokOrg(server);

    expect(await listAuditActions(server, admin.orgId)).toEqual(["settings.byok"]);
});

test("stores the token encrypted", async () => {
    const { key } = await createByokOrg(server);

    expect(await findTextsInDump(server, [key.connection.token])).toEqual([]);
});

test.each([
    ["key_access_denied", { token: "wrong" }],
    ["origin_not_allowed", { serviceUrl: server.url }],
    ["invalid_request", { serviceUrl: `${server.url}/?` }],
    ["invalid_request", { keyRef: "transit/../sys/keys/name" }],
])("keeps the managed key after %s for %j", async (expectedCode, values) => {
    const admin = await createMember(server, { role: "admin" });
    const { connection } = await createTestKey(server);

    const { body } = await admin.http.put("/org-key/byok").send({ ...connection, ...values });

    expect(body.code).toBe(expectedCode);
    expect(await getKeyState(admin)).toMatchObject({ byokKeyRef: null, byokStatus: "none" });
});

test("accepts pasted values with spaces and a trailing slash", async () => {
    const admin = await createMember(server, { role: "admin" });
    const { keyRef, serviceUrl, token } = (await createTestKey(server)).connection;

    await admin.http
        .put("/org-key/byok")
        .send({ keyRef: ` ${keyRef}`, serviceUrl: `${serviceUrl}/ `, token: `${token}\n` })
        .expect(200);
});

test("restores access with a new token", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    await key.revokeToken();
    await admin.http.get(filePath).expect(423);

    const access = { ...key.connection, token: await key.issueToken() };
    await admin.http.put("/org-key/byok/token").send(access).expect(200);

    await admin.http.get(filePath).expect(200);
});

test("keeps the stored token when the new one is refused", async () => {
    const { admin, filePath, key } = await createByokOrg(server);

    const access = { ...key.connection, token: "wrong" };
    const { body } = await admin.http.put("/org-key/byok/token").send(access);

    expect(body.code).toBe("key_access_denied");
    await admin.http.get(filePath).expect(200);
});

test("renews a periodic token", async () => {
    const { connection } = await createTestKey(server);

    await expect(renewTransitToken(server.context, connection)).resolves.toBeUndefined();
});

test("needs no earlier Transit version after a rotation", async () => {
    const { admin, filePath, key } = await createByokOrg(server);

    await admin.http.post("/org-key/rotate").expect(200);
    await waitForRewrap(admin);
    await key.retireOldVersions();

    await expect(server.context.keyRing.getRecordCipher(admin.orgId)).resolves.toBeDefined();
    await admin.http.get(filePath).expect(200, Buffer.from("content"));
});

test("wraps with the next Transit version after a rotation", async () => {
    const { admin } = await createByokOrg(server);

    await admin.http.post("/org-key/rotate").expect(200);

    const { wrappedKey } = await server.context.keyRing.wrapKey(admin.orgId, Buffer.from("key"));
    expect(wrappedKey.toString()).toMatch(/^vault:v2:/);
});

test("needs no earlier key after moving to another Transit key", async () => {
    const { admin, filePath, key } = await createByokOrg(server);

    await connectTestKey(server, admin);
    await key.deleteKey();

    await admin.http.get(filePath).expect(200, Buffer.from("content"));
    expect((await admin.http.post("/org-key/verify")).body.byokStatus).toBe("active");
});

test("needs no key service after returning to the managed key", async () => {
    const { admin, filePath, key } = await createByokOrg(server);

    await admin.http.delete("/org-key/byok").expect(200);
    await waitForRewrap(admin);
    await key.deleteKey();

    await admin.http.get(filePath).expect(200, Buffer.from("content"));
    await expect(server.context.keyRing.getRecordCipher(admin.orgId)).resolves.toBeDefined();
    expect((await admin.http.post("/org-key/verify")).body.byokStatus).toBe("none");
});

test("refuses to leave an unreachable key", async () => {
    const { admin, key } = await createByokOrg(server);
    await key.revokeToken();

    await admin.http.delete("/org-key/byok").expect(423);
});
