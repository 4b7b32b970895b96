import type { JanusMessage } from "./messages.ts";
import type { JanusAddress } from "./transport.ts";

import { ApiError } from "../../api/api-error.ts";
import { openJanusTransport } from "./transport.ts";

// Janus needs one within 60 s. The shorter interval also detects an unresponsive instance.
const KEEPALIVE_INTERVAL_MS = 5000;

interface HandleListener {
    onMessage?: (message: JanusMessage) => void;
    /** The control socket closed, which ends the handle's media. */
    onClose?: () => void;
}

interface MessageOptions {
    /** A VideoRoom error code that resolves the request instead of rejecting it. */
    acceptedErrorCode?: number;
    jsep?: object;
}

/** An attachment to the VideoRoom plugin. It has at most one peer connection. */
export interface JanusHandle {
    sendMessage: (body: object, options?: MessageOptions) => Promise<JanusMessage>;
    detach: () => void;
}

export interface JanusConnection {
    attachHandle: (listener?: HandleListener) => Promise<JanusHandle>;
    close: () => void;
}

/** Opens one Janus session, which all participants of this process share. */
export function openJanusConnection(address: JanusAddress, onClose: () => void): JanusConnection {
    const { logger } = address;
    const listeners = new Map<number | undefined, HandleListener>();
    const transport = openJanusTransport(address, {
        onMessage: (message) => listeners.get(message.sender)?.onMessage?.(message),
        onClose() {
            clearInterval(keepaliveTimer);
            onClose();
            for (const listener of listeners.values()) {
                listener.onClose?.();
            }
        },
    });
    const creation = transport.sendRequest({ janus: "create" });
    creation.catch(transport.close);

    const sendRequest: typeof transport.sendRequest = async (request) =>
        transport.sendRequest({ ...request, session_id: (await creation).data?.id });
    const keepaliveTimer = setInterval(() => {
        sendRequest({ janus: "keepalive" }).catch(transport.close);
    }, KEEPALIVE_INTERVAL_MS);

    async function attachHandle(listener: HandleListener = {}): Promise<JanusHandle> {
        const { data } = await sendRequest({ janus: "attach", plugin: "janus.plugin.videoroom" });
        const target = { handle_id: data?.id };
        listeners.set(data?.id, listener);
        return {
            async sendMessage(body, { acceptedErrorCode, jsep } = {}) {
                const reply = await sendRequest({ ...target, body, janus: "message", jsep });
                const { error: reason, error_code: errorCode } = reply.plugindata.data;
                if (errorCode !== undefined && errorCode !== acceptedErrorCode) {
                    logger.warn({ errorCode, reason }, "VideoRoom refused a request");
                    throw new ApiError("media_unavailable", `VideoRoom answered ${errorCode}`);
                }
                return reply;
            },
            detach() {
                listeners.delete(data?.id);
                sendRequest({ ...target, janus: "detach" }).catch((error: unknown) => {
                    logger.debug({ err: error }, "A Janus handle had ended before its detach");
                });
            },
        };
    }

    return { attachHandle, close: transport.close };
}
