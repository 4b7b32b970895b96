import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";

import type { RoomCommand } from "./room-command.ts";
import type { SocketServer } from "./socket-server.ts";

import { createAdapter } from "@socket.io/postgres-adapter";
import { z } from "zod";

import { decryptBytes, deriveKey, encryptBytes } from "../crypto/aes-gcm.ts";
import { applyRoomCommand, roomCommandSchema } from "./room-command.ts";

const RELAY_EVENT_NAME = "room-commands";
const commandListSchema = z.array(roomCommandSchema);

interface RelayOptions {
    logger: Logger;
    masterKey: Buffer;
    pool: Pool;
}

/**
 * Connects `io` to the other server processes and returns the function that sends them a command.
 * Commands are encrypted, because the adapter writes large payloads to a table.
 */
export function connectProcessRelay(
    io: SocketServer,
    { logger, masterKey, pool }: RelayOptions,
): (command: RoomCommand) => void {
    const key = deriveKey(masterKey, "process-relay");

    function logRelayError(error: unknown): void {
        logger.error({ err: error }, "The relay between server processes failed");
    }

    // A lost command can be a removal or a revocation. Clients reconnect, rejoin and catch up.
    const adapterPool = createAdapterPool(pool, () => {
        for (const socket of io.sockets.sockets.values()) {
            socket.conn.close();
        }
    });
    io.adapter(createAdapter(adapterPool, { errorHandler: logRelayError }));
    io.on(RELAY_EVENT_NAME, (ciphertext: string) => {
        try {
            const json = decryptBytes(key, Buffer.from(ciphertext, "base64"), RELAY_EVENT_NAME);
            for (const command of commandListSchema.parse(JSON.parse(json.toString()))) {
                applyRoomCommand(io, command);
            }
        } catch (error) {
            logRelayError(error);
        }
    });

    const queuedCommands: RoomCommand[] = [];

    function sendQueuedCommands(): void {
        const json = Buffer.from(JSON.stringify(queuedCommands.splice(0)));
        const ciphertext = encryptBytes(key, json, RELAY_EVENT_NAME);
        io.serverSideEmit(RELAY_EVENT_NAME, ciphertext.toString("base64"));
    }

    // The commands of one tick, such as the events of a batch of sends, share one notification.
    return (command) => {
        if (queuedCommands.push(command) === 1) {
            process.nextTick(sendQueuedCommands);
        }
    };
}

/**
 * The adapter calls `connect` only for its LISTEN connection, and never releases a lost one. Without
 * the release here, each PostgreSQL restart would cost the pool one slot.
 */
function createAdapterPool(pool: Pool, onListenerConnect: () => void): Pool {
    async function connectListener(): Promise<PoolClient> {
        const client = await pool.connect();
        client.once("end", () => client.release(true));
        onListenerConnect();
        return client;
    }
    const overrides = { connect: connectListener, query: pool.query.bind(pool) };
    return Object.assign(Object.create(pool) as Pool, overrides);
}
