import { expect, test } from "vitest";

import { HOUR_MS } from "../../src/clock.ts";
import { getUserRoom } from "../../src/realtime/rooms.ts";
import { createMember } from "../support/members.ts";
import { connectSocket, recordEvents } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ MULTI_PROCESS: "true" });
const secondServer = await startTestServer({
    DATABASE_URL: server.context.config.DATABASE_URL,
    MULTI_PROCESS: "true",
});

test("refuses a handshake with an unknown token", async () => {
    await expect(connectSocket(server, { accessToken: "unknown" })).rejects.toThrow(
        "unauthenticated",
    );
});

test.for<unknown>([null, 7, "text", [], { accessToken: {} }, { accessToken: "a\0b" }])(
    "acknowledges the malformed payload %j with an error",
    async (payload) => {
        const socket = await connectSocket(server, await createMember(server));

        expect(await socket.emitWithAck("session:renew", payload)).toEqual({
            ok: false,
            code: "invalid_request",
        });
    },
);

test("acknowledges an unknown event with an error", async () => {
    const socket = await connectSocket(server, await createMember(server));

    expect(await socket.emitWithAck("unknown:event", {})).toEqual({
        ok: false,
        code: "invalid_request",
    });
});

test("closes a socket whose token expires unrenewed", async () => {
    const socket = await connectSocket(server, await createMember(server));
    const events = recordEvents(socket, "session:ended");

    server.clock.advance(HOUR_MS);

    await expect.poll(() => socket.connected).toBe(false);
    expect(events).toEqual([{ code: "token_expired" }]);
});

test("sends an event with an empty room list to nobody", async () => {
    const member = await createMember(server);
    const events = recordEvents(await connectSocket(server, member), "resource:changed");

    server.context.realtime.invalidateResource([], "first");
    server.context.realtime.invalidateResource(getUserRoom(member.id), "second");

    await expect.poll(() => events).toEqual([{ resource: "second" }]);
});

test.each([10, 20_000])("relays an event of %i characters to another process", async (length) => {
    // A directory change that the other process relays could arrive after the socket has connected.
    const member = await createMember(secondServer);
    const events = recordEvents(await connectSocket(secondServer, member), "resource:changed");
    const resource = "x".repeat(length);

    server.context.realtime.invalidateResource(getUserRoom(member.id), resource);

    await expect.poll(() => events).toEqual([{ resource }]);
});
