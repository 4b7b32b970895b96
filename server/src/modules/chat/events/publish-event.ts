import type { Realtime } from "../../../realtime/realtime.ts";
import type { ChannelEvent } from "./schemas.ts";

import { getChannelRoom } from "../rooms.ts";
import { channelUpdateEvent, messageNewEvent, messageUpdateEvent } from "./schemas.ts";

/** Sends a committed event to the connected members of its channel. */
export function publishEvent(realtime: Realtime, event: ChannelEvent): void {
    const room = getChannelRoom(event.channelId);
    switch (event.type) {
        case "message.created":
            realtime.emit(room, messageNewEvent, event);
            break;
        case "channel.renamed":
        case "devices.revoked":
        case "members.added":
        case "members.removed":
        case "mls.committed":
            realtime.emit(room, channelUpdateEvent, event);
            break;
        default:
            realtime.emit(room, messageUpdateEvent, event);
    }
}
