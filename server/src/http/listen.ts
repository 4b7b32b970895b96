import type { Server } from "node:net";

import { once } from "node:events";

import { z } from "zod";

import { OperatorError } from "../operator-error.ts";

/**
 * Node's default of 511 overflows when many devices reconnect at once, and TCP retries a dropped
 * connection after ever longer delays. Linux caps the value at `net.core.somaxconn`.
 */
const LISTEN_BACKLOG = 8192;

export type PortVariable = "METRICS_PORT" | "PORT" | "SMTP_PORT";

export interface BoundListener {
    port: number;
    close: () => Promise<void> | void;
}

/** A module's own TCP server. It is started only if the operator has set `variableName`. */
export interface PortListener {
    variableName: PortVariable;
    listen: (port: number) => Promise<BoundListener>;
}

interface ListenOptions {
    host: string;
    port: number;
    /** The environment variable that sets `port`. */
    variableName: string;
}

/** Returns the bound port, which the operating system chooses when `port` is 0. */
export async function listenOnPort(
    server: Server,
    { host, port, variableName }: ListenOptions,
): Promise<number> {
    try {
        await once(server.listen(port, host, LISTEN_BACKLOG), "listening");
    } catch (error) {
        throw new OperatorError(
            `Cannot listen on port ${port} (${String(error)}). Set ${variableName} to a free port.`,
        );
    }
    return z.object({ port: z.number() }).parse(server.address()).port;
}
