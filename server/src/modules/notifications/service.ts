import type { ServerContext } from "../../context.ts";
import type { Delivery, MemberNotification } from "./schemas.ts";

import { getUserRoom } from "../../realtime/rooms.ts";
import { sendPushes } from "./push.ts";
import { notificationEvent } from "./schemas.ts";

/**
 * Notifies every device of `userIds`, except the actor's, in one broadcast. Call it after the
 * transaction commits.
 */
export function notifyMember(
    context: ServerContext,
    userIds: string | string[],
    notification: MemberNotification,
): void {
    deliverNotifications(context, [{ notification, userIds: [userIds].flat() }]);
}

/** `notifyMember` for a batch, whose pushes share one query and one request. */
export function deliverNotifications(context: ServerContext, batch: Delivery[]): void {
    const deliveries = batch.map(({ notification, userIds }) => ({
        notification,
        userIds: userIds.filter((userId) => userId !== notification.actorId),
    }));
    for (const { notification, userIds } of deliveries) {
        context.realtime.emit(userIds.map(getUserRoom), notificationEvent, notification);
    }
    sendPushes(context, deliveries);
}
