import type { StoreApi } from "zustand/vanilla";

import type { ClientEvents, ServerEvents } from "../api";
import type { Unsubscribe } from "../platform";
import type { ConnectionOptions, ConnectionState } from "./maintain-connection";
import type { Acceptance } from "./send-request";
import type { RequestName } from "./socket";

import { createStore } from "zustand/vanilla";

import { getErrorCode } from "../api";
import { maintainConnection } from "./maintain-connection";
import { sendRequest } from "./send-request";
import { enableTokenRenewal } from "./token-renewal";

const CONNECTION_WAIT_TIMEOUT_MS = 10_000;

export interface Realtime {
    store: StoreApi<ConnectionState>;
    /** Resolves the `ok` acknowledgement, or rejects with an `ApiError`. */
    request<Name extends RequestName>(
        name: Name,
        payload: ClientEvents[Name],
    ): Promise<Acceptance<Name>>;
    /** Sends without waiting for an acknowledgement. The event is dropped if the socket is closed. */
    emit<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void;
    on<Name extends keyof ServerEvents>(
        name: Name,
        listener: (payload: ServerEvents[Name]) => void,
    ): Unsubscribe;
    /** Fires on every connection. Events may have been missed before each one. */
    onConnect(listener: () => void): Unsubscribe;
    /** Resolves when the state is not `connecting`, or after `CONNECTION_WAIT_TIMEOUT_MS`. */
    waitWhileConnecting(): Promise<void>;
    /** Keeps the socket open until the returned function is called. Call it once. */
    start(): Unsubscribe;
}

export function createRealtime(options: ConnectionOptions): Realtime {
    const { socket, credentials } = options;
    const store = createStore<ConnectionState>(() => "offline");

    return {
        store,
        async request(name, payload) {
            try {
                return await sendRequest(socket, name, () => socket.emitWithAck(name, payload));
            } catch (error) {
                credentials.reportErrorCode(getErrorCode(error));
                throw error;
            }
        },
        emit(name, payload) {
            if (socket.connected) socket.emit(name, payload);
        },
        on(name, listener) {
            socket.on(name, listener);
            return () => socket.off(name, listener);
        },
        onConnect: (listener) =>
            store.subscribe((state) => {
                if (state === "connected") listener();
            }),
        async waitWhileConnecting() {
            if (store.getState() !== "connecting") return;
            await new Promise<void>((resolve) => {
                const timer = setTimeout(endWait, CONNECTION_WAIT_TIMEOUT_MS);
                const unsubscribe = store.subscribe(endWait);
                function endWait(): void {
                    clearTimeout(timer);
                    unsubscribe();
                    resolve();
                }
            });
        },
        start() {
            enableTokenRenewal(options);
            return maintainConnection(options, store.setState);
        },
    };
}
