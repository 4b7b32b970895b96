import type { Namespace } from "socket.io";

import type { SocketHandler } from "./socket-handler.ts";

export type EventDescription = Pick<SocketHandler, "name" | "payload" | "result">;

/** A Socket.IO namespace whose handshake takes a token other than a member's access token. */
export interface SocketNamespace {
    path: string;
    /** Names its components in openapi.json: `<prefix>Events` and `<prefix>Acknowledgements`. */
    componentPrefix: string;
    events: EventDescription[];
    acceptConnections: (namespace: Namespace) => void;
}
