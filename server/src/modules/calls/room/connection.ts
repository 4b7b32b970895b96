import type { Socket } from "socket.io";

import type { ErrorCode } from "../../../api/api-error.ts";
import type { ServerContext } from "../../../context.ts";
import type { SlotOwner } from "../participants/ownership.ts";
import type { CallRow } from "../repository.ts";
import type { EmitEvent } from "./events.ts";
import type { RoomHandler } from "./handlers.ts";
import type { RoomSnapshot } from "./snapshot.ts";

import { ApiError } from "../../../api/api-error.ts";
import { createAcknowledgedListener } from "../../../realtime/acknowledged-listener.ts";
import { MAX_PENDING_ROOM_EVENT_COUNT } from "../limits.ts";
import { detachSlot, renewSlot } from "../participants/ownership.ts";
import { closedEvent, participantsEvent } from "./events.ts";
import { createParticipantMedia } from "./participant-media.ts";
import { presentRoomState } from "./snapshot.ts";

export interface RoomConnection {
    applySnapshot: (snapshot: RoomSnapshot) => void;
    emitEvent: EmitEvent;
    /** Call it when the socket has closed. */
    close: () => Promise<void>;
}

interface ConnectionOptions {
    handlers: RoomHandler[];
    owner: SlotOwner;
    socket: Socket;
}

export function openRoomConnection(
    context: ServerContext,
    { handlers, owner, socket }: ConnectionOptions,
): RoomConnection {
    const emitEvent: EmitEvent = (event, payload) => socket.emit(event.name, payload);
    const media = createParticipantMedia(context, owner, emitEvent);
    let lastEvent: Promise<unknown> = Promise.resolve();
    let pendingEventCount = 0;
    let sentStateJson = "";

    async function dispatchEvent(eventName: unknown, payload: unknown): Promise<object> {
        const handler = handlers.find(({ name }) => name === eventName);
        if (handler === undefined) {
            throw new ApiError("invalid_request", "The event name is unknown");
        }
        const { isAdmitted } = await renewSlot(context, owner);
        if (!isAdmitted && !handler.allowsWaitingGuest) {
            throw new ApiError("forbidden", `${handler.name} requires admission`);
        }
        return handler.handle({ media, owner, payload });
    }

    /** Negotiation depends on the order of events, so they run one after another. */
    async function enqueueEvent(eventName: unknown, payload: unknown): Promise<object> {
        if (pendingEventCount >= MAX_PENDING_ROOM_EVENT_COUNT) {
            throw new ApiError("rate_limited", `${pendingEventCount} events are pending`);
        }
        pendingEventCount += 1;
        const result = lastEvent.then(() => dispatchEvent(eventName, payload));
        lastEvent = Promise.allSettled([result]).then(() => (pendingEventCount -= 1));
        return result;
    }

    function closeSocket(code: ErrorCode): void {
        emitEvent(closedEvent, { code });
        socket.disconnect(true);
    }

    function applySnapshot(snapshot: RoomSnapshot): void {
        const row = snapshot.rowsById.get(owner.participantId);
        if (row === undefined) {
            closeSocket(getEndCode(snapshot.call));
        } else if (row.status === "removed") {
            closeSocket("removed_from_call");
        } else if (row.status === "link_expired") {
            closeSocket("call_link_expired");
        } else if (!row.roomTokenHash.equals(owner.roomTokenHash)) {
            closeSocket("joined_elsewhere");
        } else if (row.connectionId !== owner.connectionId) {
            // The token is still valid, so a client that is alive reconnects.
            socket.disconnect(true);
        } else {
            const state = presentRoomState(snapshot, row);
            const stateJson = JSON.stringify(state);
            if (stateJson !== sentStateJson) {
                sentStateJson = stateJson;
                emitEvent(participantsEvent, state);
            }
            media.applySnapshot(snapshot);
        }
    }

    socket.onAny(createAcknowledgedListener(context.logger, enqueueEvent));
    return {
        applySnapshot,
        emitEvent,
        async close() {
            await lastEvent;
            media.close();
            await detachSlot(context, owner);
        },
    };
}

function getEndCode({ ringStatus }: CallRow): ErrorCode {
    if (ringStatus === "declined") {
        return "call_declined";
    }
    return ringStatus === "unanswered" ? "call_unanswered" : "call_ended";
}
