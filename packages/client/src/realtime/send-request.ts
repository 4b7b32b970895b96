import type { Acknowledgements, ErrorCode } from "../api";
import type { RealtimeSocket, RequestName } from "./socket";

import { ApiError } from "../api";

export type Acceptance<Name extends RequestName> = Extract<Acknowledgements[Name], { ok: true }>;

type AnyAcknowledgement = { ok: false; code: ErrorCode } | { ok: true };

/** `emitEvent` emits the event `name` on `socket` and resolves its acknowledgement. */
export async function sendRequest<Acknowledgement extends AnyAcknowledgement>(
    socket: Pick<RealtimeSocket, "connected">,
    name: string,
    emitEvent: () => Promise<Acknowledgement>,
): Promise<Extract<Acknowledgement, { ok: true }>> {
    // Socket.IO would buffer the event and send it after the caller has given up.
    if (!socket.connected) throw new ApiError("network_error", `${name} needs an open socket`);

    const acknowledgement = await emitEvent().catch(() => {
        const code = socket.connected ? "timeout" : "network_error";
        throw new ApiError(code, `${name} was not acknowledged`);
    });
    assertAccepted(name, acknowledgement);
    return acknowledgement;
}

function assertAccepted<Acknowledgement extends AnyAcknowledgement>(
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
