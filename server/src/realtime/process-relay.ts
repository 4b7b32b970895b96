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
const RETRY_DELAY_MS = 500;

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

    let queuedMessages: RelayMessage[] = [];
    let retryTimer: NodeJS.Timeout | undefined;
    let isClosing = false;

    // One batch is in flight at a time, and the messages that arrive meanwhile share the next.
    const sendBatch = coalesceRuns(async () => {
        clearTimeout(retryTimer);
        const batch = queuedMessages.splice(0);
        if (batch.length === 0) {
            return;
        }
        try {
            const json = Buffer.from(JSON.stringify(batch));
            await channel.sendText(encryptBytes(key, json, ASSOCIATED_DATA).toString("base64"));
        } catch (error) {
            logRelayError(error);
            // Receivers cannot detect the loss of a removal or a revocation. Events are dropped,
            // because devices catch up, and typing would grow the queue throughout an outage.
            queuedMessages = [...batch.filter(({ type }) => type !== "emit"), ...queuedMessages];
            if (!isClosing) {
                retryTimer = setTimeout(() => void sendBatch(), RETRY_DELAY_MS);
            }
        }
    });

    return {
        sendMessage(message) {
            if (queuedMessages.push(message) === 1) {
                void sendBatch();
            }
        },
        async close() {
            isClosing = true;
            await sendBatch();
            await channel.close();
        },
    };
}
