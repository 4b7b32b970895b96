import { expect, onTestFinished, test, vi } from "vitest";

import { RECORD_KEY_ACTIVATION_DELAY_MS } from "../../src/modules/keys/record-key-cache.ts";
import {
    connectMember,
    createChannel,
    createChat,
    getChannel,
    sendMessage,
} from "../support/chat.ts";
import { addDevice } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";
import { connectTestKey, createByokOrg, getKeyState } from "../support/transit.ts";

const environment = { LOG_LEVEL: "silent", MULTI_PROCESS: "true" };
const server = await startTestServer(environment);
const secondServer = await startTestServer({
    ...environment,
    DATABASE_URL: server.context.config.DATABASE_URL,
});
// Both processes must see the state of one key service.
secondServer.context.fetch = server.context.fetch;

function advanceClocks(milliseconds: number) {
    server.clock.advance(milliseconds);
    secondServer.clock.advance(milliseconds);
}

/** Leaves key service requests open, without a timeout, until the test ends. */
function suspendKeyRequests() {
    const suspension = new Promise<Response>((resolve) => {
        onTestFinished(() => {
            vi.restoreAllMocks();
            resolve(Response.error());
        });
    });
    const fetch = vi.fn(() => suspension);
    vi.spyOn(server.context, "fetch").mockImplementation(fetch);
    vi.spyOn(secondServer.context, "fetch").mockImplementation(fetch);
    return fetch;
}

test("reads text that another process wrote with a new record key", async () => {
    const admin = await connectMember(server, { role: "admin" });
    const secondDevice = await addDevice(secondServer, admin);
    await createChannel(secondDevice);
    await connectTestKey(server, admin);
    advanceClocks(RECORD_KEY_ACTIVATION_DELAY_MS);

    const channelId = await createChannel(admin, [], "radiology");

    expect(await getChannel(secondDevice, channelId)).toMatchObject({ name: "radiology" });
});

test("reports a timeout to the sockets of another process", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    const statusEvents = recordEvents(await connectSocket(secondServer, admin), "byok:status");
    const keyName = key.connection.keyRef.replace(/.*\//, "");
    server.services.keyService.getKey(keyName).state = "unresponsive";
    onTestFinished(async () => {
        await key.setAccess(true);
    });

    await admin.http.get(filePath).expect(423);

    expect(await getKeyState(admin)).toMatchObject({ failureCode: "key_service_timeout" });
    await expect.poll(() => statusEvents).toContainEqual({ byokStatus: "unreachable" });
});

test("refuses without a key service request once another process has found an outage", async () => {
    const { admin, filePath, key } = await createByokOrg(server);
    const secondDevice = await addDevice(secondServer, admin);
    await key.revokeToken();
    await admin.http.get(filePath).expect(423);
    suspendKeyRequests();

    await secondDevice.http.get(filePath).expect(423);
});

test("indexes another org's messages while a key service request is open", async () => {
    const { admin } = await createByokOrg(server);
    const { anna, channelId } = await createChat(server);
    const fetch = suspendKeyRequests();
    await server.context.database
        .insertInto("messageBacklog")
        .values({ isNew: false, messageIds: [], orgId: admin.orgId })
        .execute();
    await expect.poll(() => fetch).toHaveBeenCalled();

    await sendMessage(anna, { body: "handover", channelId });

    const searchMessages = () => anna.http.get("/search/messages").query({ query: "handover" });
    await expect.poll(async () => (await searchMessages()).body.items).toHaveLength(1);
});
