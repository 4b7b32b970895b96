import type { Pool } from "pg";
import type { Logger } from "pino";

import type { Config } from "../config.ts";
import type { SocketServer } from "./socket-server.ts";

import { z } from "zod";

import { coalesceRuns } from "../coalesce-runs.ts";
import { decryptBytes, deriveKey, encryptBytes } from "../crypto/aes-gcm.ts";
import { openProcessChannel } from "./process-channel.ts";
import { applyRoomCommand, roomCommandSchema } from "./room-command.ts";

const ASSOCIATED_DATA = "room-commands";

const signalSchema = z.object({
    type: z.literal("signal"),
    topic: z.string(),
    recordId: z.string(),
});
const messageSchema = z.discriminatedUnion("type", [roomCommandSchema, signalSchema]);
const batchSchema = z.array(messageSchema);

type RelayMessage = z.output<typeof messageSchema>;

interface RelayOptions {
    config: Config;
    logger: Logger;
    onSignal: (topic: string, recordId: string) => void;
    pool: Pool;
}

export interface ProcessRelay {
    sendMessage: (message: RelayMessage) => void;
    /** Sends the queued messages first. */
    close: () => Promise<void>;
}

/**
 * Connects `io` to the other server processes. Messages keep their order, or a member who left a
 * room could stay in it. They are encrypted, because PostgreSQL can write notifications to disk.
 */
export async function connectProcessRelay(
    io: SocketServer,
    { config, logger, onSignal, pool }: RelayOptions,
): Promise<ProcessRelay> {
    const key = deriveKey(config.MASTER_KEY, "process-relay");

    function logRelayError(error: unknown): void {
        logger.error({ err: error }, "The relay between server processes failed");
    }

    function applyBatch(ciphertext: string): void {
        try {
            const json = decryptBytes(key, Buffer.from(ciphertext, "base64"), ASSOCIATED_DATA);
            for (const message of batchSchema.parse(JSON.parse(json.toString()))) {
                if (message.type === "signal") {
                    onSignal(message.topic, message.recordId);
                } else {
                    applyRoomCommand(io, message);
                }
            }
        } catch (error) {
            logRelayError(error);
        }
    }

    const channel = await openProcessChannel({
        databaseUrl: config.DATABASE_URL,
        logger,
        // A lost command can be a removal or a revocation. Clients reconnect, rejoin and catch up.
        onConnect() {
            for (const socket of io.sockets.sockets.values()) {
                socket.conn.close();
            }
        },
        onText: applyBatch,
        pool,
    });

    // One batch is in flight at a time, and the messages that arrive meanwhile share the next.
    const queuedMessages: RelayMessage[] = [];
    const sendBatch = coalesceRuns(async () => {
        if (queuedMessages.length > 0) {
            const json = Buffer.from(JSON.stringify(queuedMessages.splice(0)));
            await channel.sendText(encryptBytes(key, json, ASSOCIATED_DATA).toString("base64"));
        }
    });

    return {
        sendMessage(message) {
            if (queuedMessages.push(message) === 1) {
                sendBatch().catch(logRelayError);
            }
        },
        async close() {
            await sendBatch().catch(logRelayError);
            await channel.close();
        },
    };
}
