import type { Unsubscribe } from "../platform";
import type { SessionContext } from "../session";
import type { NotificationPayload } from "./payload";

import { combineSubscriptions } from "../platform";
import { parsePayload } from "./payload";

/** Merges the server's notifications, pushes and the messages that the socket delivers. */
export function subscribeToNotifications(
    { platform, realtime, userId }: SessionContext,
    listener: (payload: NotificationPayload) => void,
): Unsubscribe {
    function handleData(data: unknown): void {
        const payload = parsePayload(data);
        if (payload) listener(payload);
    }

    return combineSubscriptions([
        platform.pushGateway.onReceive(handleData),
        realtime.on("notification:new", handleData),
        realtime.on("message:new", ({ message }) => {
            const { channelId, id, mentionedUserIds, parentId, senderId } = message;
            if (parentId === null && senderId !== userId && !mentionedUserIds.includes(userId)) {
                listener({ channelId, kind: "channel_message", targetId: id });
            }
        }),
    ]);
}
