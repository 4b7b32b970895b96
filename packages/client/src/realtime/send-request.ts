import type { Acknowledgements, ClientEvents, ErrorCode } from "../api";
import type { RealtimeSocket, RequestName } from "./socket";

import { ApiError } from "../api";

export type Acceptance<Name extends RequestName> = Extract<Acknowledgements[Name], { ok: true }>;

export async function sendRequest<Name extends RequestName>(
    socket: RealtimeSocket,
    name: Name,
    payload: ClientEvents[Name],
): Promise<Acceptance<Name>> {
    // Socket.IO would buffer the event and send it after the caller has given up.
    if (!socket.connected) throw new ApiError("network_error", `${name} needs an open socket`);

    const acknowledgement = await socket.emitWithAck(name, payload).catch(() => {
        const code = socket.connected ? "timeout" : "network_error";
        throw new ApiError(code, `${name} was not acknowledged`);
    });
    assertAccepted(name, acknowledgement);
    return acknowledgement;
}

function assertAccepted<Acknowledgement extends { ok: true } | { ok: false; code: ErrorCode }>(
    name: string,
    acknowledgement: Acknowledgement,
): asserts acknowledgement is Extract<Acknowledgement, { ok: true }> {
    if (!acknowledgement.ok) {
        throw new ApiError(
            acknowledgement.code,
            `${name} was refused with ${acknowledgement.code}`,
        );
    }
}
