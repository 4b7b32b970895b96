import { startServer } from "@kontor/testing/server";
import { signInTestClient } from "@kontor/testing/test-client";
import { expect, it, onTestFinished, vi } from "vitest";

import { createMember, signInDevice } from "../../test/clients";
import { createSocketIoSocket } from "./socket";

const HOUR_MS = 3_600_000;

it("rejects a request at once while offline", async () => {
    const device = await signInDevice();
    device.setOnline(false);

    const result = device.session.realtime.request("session:renew", { accessToken: "" });

    await expect(result).rejects.toMatchObject({ code: "network_error" });
});

it("rejects a pending request when the connection is lost", async () => {
    const device = await signInDevice();
    const result = device.session.realtime.request("session:renew", { accessToken: "" });

    device.setOnline(false);

    await expect(result).rejects.toMatchObject({ code: "network_error" });
});

it("rejects a refused request with the server's code", async () => {
    const { session } = await signInDevice();

    const result = session.realtime.request("session:renew", { accessToken: "unknown" });

    await expect(result).rejects.toMatchObject({ code: "unauthenticated" });
});

it("reports each connection state across an offline period", async () => {
    const device = await signInDevice();
    const states: string[] = [];
    device.session.realtime.store.subscribe((state) => states.push(state));

    device.setOnline(false);
    device.setOnline(true);

    await expect.poll(() => states).toEqual(["offline", "connecting", "connected"]);
});

it("waits for a connection that is being opened", async () => {
    const device = await signInDevice();
    device.setOnline(false);
    device.setOnline(true);

    await device.session.realtime.waitWhileConnecting();

    expect(device.session.realtime.store.getState()).toBe("connected");
});

it("ends the wait for a connection when the network is lost", async () => {
    const device = await signInDevice();
    device.setOnline(false);
    device.setOnline(true);
    const wait = device.session.realtime.waitWhileConnecting();

    device.setOnline(false);

    await expect(wait).resolves.toBeUndefined();
});

it("reconnects after a server restart", async () => {
    const server = await startServer();
    onTestFinished(server.stop);
    const { session } = await signInDevice(await createMember(server));
    const listener = vi.fn();
    session.realtime.onConnect(listener);

    await server.restart();

    await expect.poll(() => listener).toHaveBeenCalledOnce();
});

it("renews the token of an open socket when its renewal time has passed", async () => {
    const createSocket = vi.fn(createSocketIoSocket);
    const device = await signInTestClient(await createMember(), { createSocket });
    onTestFinished(device.close);
    const [socketResult] = createSocket.mock.results;
    expect.assert(socketResult?.type === "return");
    const emitWithAck = vi.spyOn(socketResult.value, "emitWithAck");
    device.setOnline(false);
    vi.setSystemTime(Date.now() + HOUR_MS);
    onTestFinished(() => void vi.useRealTimers());

    device.setOnline(true);

    await expect
        .poll(() => emitWithAck.mock.calls.map(([name]) => name))
        .toContain("session:renew");
});
