// Carries texts of any length between the server processes, in each sender's order.
import type { Pool } from "pg";
import type { Logger } from "pino";

import { randomUUID } from "node:crypto";

import { openSessionConnection } from "../database/session-connection.ts";

const CHANNEL_NAME = "process_relay";
/** A NOTIFY payload must be shorter than 8,000 bytes, with the prefix that precedes the chunk. */
const MAX_CHUNK_LENGTH = 7900;

interface ProcessChannelOptions {
    databaseUrl: string;
    logger: Logger;
    /** Texts that were sent since the previous connection ended are lost. */
    onConnect: () => void;
    onText: (text: string) => void;
    pool: Pool;
}

interface ProcessChannel {
    /** `text` is base64. The next call must wait until this one has settled. */
    sendText: (text: string) => Promise<void>;
    close: () => Promise<void>;
}

/** PostgreSQL delivers the notifications of one transaction together and in order. */
export async function openProcessChannel({
    databaseUrl,
    logger,
    onConnect,
    onText,
    pool,
}: ProcessChannelOptions): Promise<ProcessChannel> {
    const processId = randomUUID();
    const { close } = await openSessionConnection({
        databaseUrl,
        logger,
        async prepareSession(client) {
            const chunks: string[] = [];
            client.on("notification", ({ payload = "" }) => {
                const [senderId, remainingCount, chunk = ""] = payload.split(" ");
                if (senderId === processId) {
                    return;
                }
                chunks.push(chunk);
                if (remainingCount === "0") {
                    onText(chunks.splice(0).join(""));
                }
            });
            await client.query(`LISTEN ${CHANNEL_NAME}`);
            onConnect();
        },
    });

    return {
        close,
        async sendText(text) {
            const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
            const payloads = Array.from({ length: chunkCount }, (_value, index) => {
                const chunk = text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
                return `${processId} ${chunkCount - index - 1} ${chunk}`;
            });
            await pool.query({
                name: "notify-processes",
                text: `SELECT pg_notify('${CHANNEL_NAME}', payload) FROM unnest($1::text[]) AS payload`,
                values: [payloads],
            });
        },
    };
}
