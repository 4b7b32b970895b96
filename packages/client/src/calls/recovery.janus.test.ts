import { startJanus } from "@kontor/testing/janus";
import { startServer } from "@kontor/testing/server";
import { afterAll, expect, test } from "vitest";

import { createTestCall } from "../../test/call-participants";

const janus = await startJanus();
const server = await startServer({ ...janus.environment, LOG_LEVEL: "error" });
afterAll(() => server.stop().finally(janus.stop));

test("returns everyone to the call after a Janus restart", async () => {
    const call = await createTestCall(server);
    const [host, guest] = [await call.joinAsHost(), await call.joinAsGuest()];
    guest.setVideos([{ layer: 2, participantId: host.id, source: "screen" }]);
    await host.localMedia.setScreenOn(true);
    await guest.waitForPacket(host, "screen");

    await janus.kill();
    await expect.poll(() => guest.store.getState().phase).toBe("reconnecting");
    await janus.start();

    await guest.waitForPacket(host, "screen");
    await host.waitForPacket(guest, "microphone");
});

test("fails while Janus is unreachable, and connects on retry", async () => {
    const call = await createTestCall(server);
    await janus.kill();
    const host = await call.joinAsHost();
    expect(host.store.getState().phase).toBe("failed");
    await janus.start();

    host.retryMedia();

    await expect.poll(() => host.store.getState().phase).toBe("connected");
});
