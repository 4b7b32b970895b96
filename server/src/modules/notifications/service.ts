import type { ServerContext } from "../../context.ts";
import type { MemberNotification } from "./schemas.ts";

import { getUserRoom } from "../../realtime/rooms.ts";
import { notificationEvent } from "./schemas.ts";

/**
 * Notifies every device of `userIds`, except the actor's, in one broadcast. Call it after the
 * transaction commits.
 */
export function notifyMember(
    { realtime }: ServerContext,
    userIds: string | string[],
    notification: MemberNotification,
): void {
    const recipientIds = [userIds].flat().filter((userId) => userId !== notification.actorId);
    realtime.emit(recipientIds.map(getUserRoom), notificationEvent, notification);
}
