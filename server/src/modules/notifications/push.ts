import type { ServerContext } from "../../context.ts";
import type { Delivery, MemberNotification } from "./schemas.ts";

import pRetry from "p-retry";

import { fetchWithTimeout } from "../../http/outbound.ts";
import { listDisconnectedDevices } from "./repository.ts";

const MAX_PUSHES_PER_REQUEST = 500;
const PUSH_TIMEOUT_MS = 5000;
/** The retries wait 1, 2 and 4 seconds, so that the push of a call arrives while it rings. */
const PUSH_RETRY_LIMIT = 3;

interface Push {
    data: Omit<MemberNotification, "actorId">;
    token: string;
}

/**
 * Posts `deliveries` to PUSH_GATEWAY_URL for the devices without a socket. It does not wait, and a
 * final failure is only logged: the app shows the item as unread when it next connects.
 */
export function sendPushes(context: ServerContext, deliveries: Delivery[]): void {
    const gatewayUrl = context.config.PUSH_GATEWAY_URL;
    if (gatewayUrl === undefined || deliveries.length === 0) {
        return;
    }
    listPushes(context, deliveries)
        .then((pushes) => postPushes(context, gatewayUrl, pushes))
        .catch((error: unknown) => {
            context.logger.warn({ err: error }, "Posting to PUSH_GATEWAY_URL failed");
        });
}

async function listPushes(
    { clock, database }: ServerContext,
    deliveries: Delivery[],
): Promise<Push[]> {
    const notificationsByUserId = new Map<string, MemberNotification[]>();
    for (const { notification, userIds } of deliveries) {
        for (const userId of userIds) {
            const notifications = notificationsByUserId.get(userId) ?? [];
            notifications.push(notification);
            notificationsByUserId.set(userId, notifications);
        }
    }
    const userIds = [...notificationsByUserId.keys()];
    const devices = await listDisconnectedDevices(database, userIds, clock.now());
    return devices.flatMap(({ kinds, token, userId }) =>
        (notificationsByUserId.get(userId) ?? [])
            .filter(({ kind }) => kinds.includes(kind))
            .map((notification) => ({ data: toPushData(notification), token })),
    );
}

/** Omits `actorId`, so that the gateway cannot tell who contacts whom. */
function toPushData({ channelId, kind, parentId, targetId }: MemberNotification): Push["data"] {
    return { channelId: channelId ?? undefined, kind, parentId: parentId ?? undefined, targetId };
}

async function postPushes(
    context: ServerContext,
    gatewayUrl: string,
    pushes: Push[],
): Promise<void> {
    for (let offset = 0; offset < pushes.length; offset += MAX_PUSHES_PER_REQUEST) {
        const batch = pushes.slice(offset, offset + MAX_PUSHES_PER_REQUEST);
        await pRetry(() => postBatch(context, gatewayUrl, batch), {
            retries: PUSH_RETRY_LIMIT,
            unref: true,
        });
    }
}

async function postBatch(
    context: ServerContext,
    gatewayUrl: string,
    pushes: Push[],
): Promise<void> {
    const secret = context.config.PUSH_GATEWAY_SECRET;
    const response = await fetchWithTimeout(context, gatewayUrl, {
        body: JSON.stringify({ pushes }),
        headers: {
            "content-type": "application/json",
            ...(secret !== undefined && { authorization: `Bearer ${secret}` }),
        },
        method: "POST",
        timeoutMs: PUSH_TIMEOUT_MS,
    });
    await response.body?.cancel();
    if (!response.ok) {
        throw new Error(`The push gateway answered with status ${response.status}`);
    }
}
