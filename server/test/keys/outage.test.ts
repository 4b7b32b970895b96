import type { TestKey } from "../support/transit.ts";

import { describe, expect, test } from "vitest";

import { HOUR_MS, MINUTE_MS } from "../../src/clock.ts";
import { maintainKeys } from "../../src/modules/keys/maintenance.ts";
import { signIn } from "../support/accounts.ts";
import { connectMember, createChannel } from "../support/chat.ts";
import { describeFile, putPart, startUpload } from "../support/files.ts";
import { addDevice } from "../support/members.ts";
import { recordEvents, waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";
import { createByokOrg, getKeyState, KEY_SERVICE_ENVIRONMENT } from "../support/transit.ts";

const server = await startTestServer(KEY_SERVICE_ENVIRONMENT);

const UNAVAILABLE_ERROR = { code: "org_key_unavailable", message: "Organisation key unavailable" };

describe.each<[string, (key: TestKey) => Promise<unknown>, string]>([
    ["a revoked token", (key) => key.revokeToken(), "key_access_denied"],
    ["a sealed service", (key) => key.sealService(), "key_service_unreachable"],
    ["a deleted key", (key) => key.deleteKey(), "key_unusable"],
    ["a retired key version", (key) => key.rotateKey().then(key.retireOldVersions), "key_unusable"],
])("with %s", (_description, disableKey, expectedCode) => {
    test("refuses an upload", async () => {
        const { admin, key } = await createByokOrg(server);
        await disableKey(key);

        await admin.http.post("/files").send(describeFile(1)).expect(423, UNAVAILABLE_ERROR);
    });

    test("refuses a download, and shows the reason", async () => {
        const { admin, filePath, key } = await createByokOrg(server);
        await disableKey(key);

        await admin.http.get(filePath).expect(423, UNAVAILABLE_ERROR);

        expect(await getKeyState(admin)).toMatchObject({
            byokStatus: "unreachable",
            failureCode: expectedCode,
        });
    });
});

test("refuses the next part of a running upload", async () => {
    const { admin, key } = await createByokOrg(server);
    const file = await startUpload(admin, 1);
    await key.revokeToken();

    await putPart(admin, file.id, 0, Buffer.from("a")).expect(423);
});

test("announces an outage once", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    const member = await connectMember(server, { orgId: admin.orgId });
    const statusEvents = recordEvents(member.socket, "byok:status");
    await key.revokeToken();

    await Promise.all(Array.from({ length: 5 }, () => admin.http.get(filePath).expect(423)));
    await admin.http.post("/org-key/verify").expect(200);

    await Promise.all([admin, member].map(waitForDelivery));
    expect(statusEvents).toEqual([{ byokStatus: "unreachable" }]);
});

test("notifies only admins of an outage", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    const member = await connectMember(server, { orgId: admin.orgId });
    const memberNotifications = recordEvents(member.socket, "notification:new");
    const adminNotifications = recordEvents(admin.socket, "notification:new");
    await key.revokeToken();

    await Promise.all(Array.from({ length: 5 }, () => admin.http.get(filePath).expect(423)));
    await admin.http.post("/org-key/verify").expect(200);

    await Promise.all([admin, member].map(waitForDelivery));
    expect(adminNotifications).toMatchObject([{ kind: "byok_alert" }]);
    expect(memberNotifications).toEqual([]);
});

test("detects an outage in the periodic check", async () => {
    const { admin, key } = await createByokOrg(server);
    await key.setAccess(false);

    await maintainKeys(server.context);

    expect(await getKeyState(admin)).toMatchObject({ byokStatus: "unreachable" });
});

test("ends an outage in the periodic check", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    await key.setAccess(false);
    await admin.http.get(filePath).expect(423);
    await key.setAccess(true);

    await maintainKeys(server.context);

    await admin.http.get(filePath).expect(200);
});

test("announces the end of an outage when an admin verifies the key", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    await key.setAccess(false);
    await admin.http.get(filePath).expect(423);
    await waitForDelivery(admin);
    const statusEvents = recordEvents(admin.socket, "byok:status");
    await key.setAccess(true);

    await admin.http.post("/org-key/verify").expect(200);

    await expect.poll(() => statusEvents).toEqual([{ byokStatus: "active" }]);
});

test.each([
    [200, HOUR_MS - 2 * MINUTE_MS],
    [423, HOUR_MS],
])("answers %i for stored text %i ms after the last unwrap", async (expectedStatus, ageMs) => {
    const { admin, key } = await createByokOrg(server);
    const channelId = await createChannel(admin);
    await key.revokeToken();

    server.clock.advance(ageMs);

    const { http } = await addDevice(server, admin);
    await http.get(`/channels/${channelId}`).expect(expectedStatus);
});

test("keeps sign-in and Admin working", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    await key.revokeToken();
    await admin.http.get(filePath).expect(423);

    await signIn(server, admin).expect(200);
    await admin.http.get("/members").expect(200);
    await admin.http.get("/audit").expect(200);
});

test("stays active when one stored data key is damaged", async () => {
    const { admin, filePath } = await createByokOrg(server);
    await server.context.database
        .updateTable("files")
        .set({ wrappedKey: Buffer.from("vault:v1:AAAA") })
        .where("orgId", "=", admin.orgId)
        .execute();

    await admin.http.get(filePath).expect(500);

    expect(await getKeyState(admin)).toMatchObject({ byokStatus: "active" });
});
