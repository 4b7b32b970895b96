import type { Server } from "node:net";

import { once } from "node:events";

import { z } from "zod";

import { OperatorError } from "../operator-error.ts";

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
        await once(server.listen(port, host), "listening");
    } catch (error) {
        throw new OperatorError(
            `Cannot listen on port ${port} (${String(error)}). Set ${variableName} to a free port.`,
        );
    }
    return z.object({ port: z.number() }).parse(server.address()).port;
}
