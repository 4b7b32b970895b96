import type { ServerContext } from "../../../context.ts";
import type { Revocation, RevocationListener } from "../../../hooks/revocation.ts";
import type { ChannelEvent } from "../events/schemas.ts";

import { publishEvent } from "../events/publish-event.ts";
import { appendEvent } from "../events/repository.ts";
import { markLeavesStale } from "./repository.ts";

/** Uses no record key, so that a revocation also works while the org key is unreachable. */
export function createLeafRevocationListener({ realtime }: ServerContext): RevocationListener {
    const eventsByRevocation = new WeakMap<Revocation, ChannelEvent[]>();
    return {
        async beforeCommit(transaction, revocation) {
            const { userId } = revocation;
            const channels = await transaction
                .selectFrom("channels")
                .innerJoin("channelMembers", "channelMembers.channelId", "channels.id")
                .select("channelId")
                .where("userId", "=", userId)
                .where("e2e", "=", true)
                .orderBy("id")
                .forNoKeyUpdate("channels")
                .execute();
            const events: ChannelEvent[] = [];
            for (const { channelId } of channels) {
                await markLeavesStale(transaction, channelId, revocation);
                const event = { type: "devices.revoked" as const, channelId, userIds: [userId] };
                const sequenceNumber = await appendEvent(transaction, revocation, event);
                events.push({ ...event, actorId: userId, sequenceNumber });
            }
            eventsByRevocation.set(revocation, events);
        },
        afterCommit(revocation) {
            for (const event of eventsByRevocation.get(revocation) ?? []) {
                publishEvent(realtime, event);
            }
        },
    };
}
