import { startTcpProxy } from "@kontor/testing/tcp-proxy";
import { signInTestClient } from "@kontor/testing/test-client";
import { expect, it, onTestFinished, vi } from "vitest";

import { createMember } from "../../test/clients";
import { createSocketIoSocket } from "./socket";

/** Connects a real client through a proxy, then fakes the clock and fixes the jitter. */
async function connectThroughProxy(randomValue: number) {
    const member = await createMember();
    const proxy = await startTcpProxy(member.serverUrl);
    onTestFinished(proxy.close);
    const createSocket = vi.fn(createSocketIoSocket);
    const device = await signInTestClient(member, { createSocket, serverUrl: proxy.url });
    onTestFinished(device.close);
    const [socketResult] = createSocket.mock.results;
    expect.assert(socketResult?.type === "return");
    const socket = socketResult.value;
    const connect = vi.spyOn(socket, "connect");
    const random = vi.spyOn(Math, "random").mockReturnValue(randomValue);
    vi.useFakeTimers({ toFake: ["clearTimeout", "Date", "setTimeout"] });
    onTestFinished(() => {
        vi.useRealTimers();
        random.mockRestore();
    });

    let resolveSocketEvent: (() => void) | undefined;
    socket.on("connect", () => resolveSocketEvent?.());
    socket.on("connect_error", () => resolveSocketEvent?.());
    socket.on("disconnect", () => resolveSocketEvent?.());

    function waitForSocketEvent(): Promise<void> {
        return new Promise((resolve) => (resolveSocketEvent = resolve));
    }

    return {
        device,
        /** The device keeps its network, so only a timer can start the next attempt. */
        async startOutage(): Promise<void> {
            proxy.setMode("refuse");
            await waitForSocketEvent();
        },
        endOutage: () => proxy.setMode("forward"),
        /** Advances the clock through `attemptCount` attempts, and resolves the delay of each. */
        async runAttempts(attemptCount: number): Promise<number[]> {
            const delaysMs: number[] = [];
            while (delaysMs.length < attemptCount) {
                const startTime = Date.now();
                while (connect.mock.calls.length === 0) {
                    expect(vi.getTimerCount()).toBeGreaterThan(0);
                    vi.advanceTimersToNextTimer();
                }
                connect.mockClear();
                delaysMs.push(Date.now() - startTime);
                await waitForSocketEvent();
            }
            return delaysMs;
        },
    };
}

it.each([
    { randomValue: 0, expectedDelaysMs: [250, 500, 1000, 2000, 4000, 8000, 15_000, 15_000] },
    { randomValue: 0.5, expectedDelaysMs: [375, 750, 1500, 3000, 6000, 12_000, 22_500, 22_500] },
])(
    "backs off exponentially up to a maximum, with jitter $randomValue",
    async ({ expectedDelaysMs, randomValue }) => {
        const connection = await connectThroughProxy(randomValue);

        await connection.startOutage();

        expect(await connection.runAttempts(expectedDelaysMs.length)).toEqual(expectedDelaysMs);
    },
);

it("reconnects at the first attempt after an outage", async () => {
    const connection = await connectThroughProxy(0);
    await connection.startOutage();
    await connection.runAttempts(3);

    connection.endOutage();
    await connection.runAttempts(1);

    expect(connection.device.session.realtime.store.getState()).toBe("connected");
});

it("starts with the shortest delay again in the next outage", async () => {
    const connection = await connectThroughProxy(0);
    await connection.startOutage();
    await connection.runAttempts(3);
    connection.endOutage();
    await connection.runAttempts(1);

    await connection.startOutage();

    expect(await connection.runAttempts(1)).toEqual([250]);
});
