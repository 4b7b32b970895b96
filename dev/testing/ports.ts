import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { connect, createServer } from "node:net";

import { waitUntil } from "./wait-until";

/** For a program that cannot report the port that it chose itself. */
export async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address() as AddressInfo;
    await once(server.close(), "close");
    return port;
}

export async function waitForPort(port: number): Promise<void> {
    await waitUntil(async () => {
        const socket = connect(port, "127.0.0.1");
        const [result] = await Promise.allSettled([once(socket, "connect")]);
        socket.destroy();
        return result.status === "fulfilled";
    });
}
