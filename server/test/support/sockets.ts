import type { Socket } from "socket.io-client";

import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/** Resolves when the socket has joined its rooms. The socket closes when the test ends. */
export async function connectSocket(
    server: { url: string },
    { accessToken }: { accessToken?: string },
): Promise<Socket> {
    const socket = io(server.url, {
        auth: { token: accessToken },
        forceNew: true,
        reconnection: false,
        transports: ["websocket"],
    });
    onTestFinished(() => {
        socket.close();
    });
    await new Promise<void>((resolve, reject) => {
        socket.once("connect", resolve).once("connect_error", reject);
    });
    await socket.emitWithAck("session:renew", { accessToken });
    return socket;
}

/** Returns an array that receives the payload of each later `eventName` event. */
export function recordEvents<Payload = unknown>(socket: Socket, eventName: string): Payload[] {
    const payloads: Payload[] = [];
    socket.on(eventName, (payload: Payload) => payloads.push(payload));
    return payloads;
}

/** Resolves when `socket` has received every event that the server emitted before the call. */
export async function waitForDelivery({
    accessToken,
    socket,
}: {
    accessToken: string;
    socket: Socket;
}): Promise<void> {
    await socket.emitWithAck("session:renew", { accessToken });
}
