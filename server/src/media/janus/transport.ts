import type { Logger } from "pino";

import type { JanusMessage } from "./messages.ts";

import { randomUUID } from "node:crypto";

import { WebSocket } from "ws";

import { ApiError } from "../../api/api-error.ts";
import { janusMessageSchema } from "./messages.ts";

const HANDSHAKE_TIMEOUT_MS = 5000;
const REQUEST_TIMEOUT_MS = 15_000;

export interface JanusAddress {
    apiSecret: string | undefined;
    logger: Logger;
    url: string;
}

interface JanusRequest extends Record<string, unknown> {
    janus: "attach" | "create" | "detach" | "keepalive" | "message";
}

interface TransportListener {
    /** Receives every message, replies included, in the order of arrival. */
    onMessage: (message: JanusMessage) => void;
    onClose: () => void;
}

export interface JanusTransport {
    sendRequest: (request: JanusRequest) => Promise<JanusMessage>;
    close: () => void;
}

/** Matches replies to requests on one WebSocket. A request that times out closes it. */
export function openJanusTransport(
    { apiSecret, logger, url }: JanusAddress,
    listener: TransportListener,
): JanusTransport {
    const socket = new WebSocket(url, "janus-protocol", { handshakeTimeout: HANDSHAKE_TIMEOUT_MS });
    const handshake = new Promise((resolve) => socket.once("open", resolve).once("close", resolve));
    const replyListeners = new Map<string | undefined, (reply: JanusMessage | null) => void>();

    socket.on("message", (data: Buffer) => {
        try {
            const message = janusMessageSchema.parse(JSON.parse(data.toString()));
            listener.onMessage(message);
            replyListeners.get(message.transaction)?.(message);
        } catch (error) {
            logger.error({ err: error, url }, "A message from Janus could not be processed");
        }
    });
    socket.on("error", (error) => {
        logger.warn({ reason: error.message, url }, "The connection to Janus failed");
    });
    socket.on("close", () => {
        for (const handleReply of replyListeners.values()) {
            handleReply(null);
        }
        listener.onClose();
    });

    function exchangeMessage(request: JanusRequest): Promise<JanusMessage | null> {
        const transaction = randomUUID();
        const timeout = setTimeout(() => socket.terminate(), REQUEST_TIMEOUT_MS);
        socket.send(JSON.stringify({ ...request, apisecret: apiSecret, transaction }));
        return new Promise((resolve) => {
            replyListeners.set(transaction, (reply) => {
                // A plugin acknowledges a message first and sends the result later.
                if (reply?.janus !== "ack" || request.janus !== "message") {
                    clearTimeout(timeout);
                    replyListeners.delete(transaction);
                    resolve(reply);
                }
            });
        });
    }

    return {
        async sendRequest(request) {
            await handshake;
            const isOpen = socket.readyState === WebSocket.OPEN;
            const reply = isOpen ? await exchangeMessage(request) : null;
            if (reply?.error) {
                logger.warn({ reason: reply.error.reason, url }, `Janus refused ${request.janus}`);
            }
            if (reply === null || reply.error) {
                throw new ApiError("media_unavailable", `Janus did not complete ${request.janus}`);
            }
            return reply;
        },
        close: () => socket.terminate(),
    };
}
