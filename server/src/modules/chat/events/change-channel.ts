import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { ChannelRow } from "../channels/repository.ts";
import type { ChangeResult } from "./schemas.ts";

import { authorizeChannelAccess } from "../channels/policy.ts";
import { lockChannel } from "../channels/repository.ts";
import { presentEvents } from "./presenter.ts";
import { publishEvent } from "./publish-event.ts";
import { listEventRows } from "./repository.ts";

export interface ChannelChange {
    channel: ChannelRow;
    cipher: RecordCipher;
    transaction: Transaction;
}

/**
 * Runs `applyChange` for a member of the channel, in a transaction that holds the channel's lock.
 * After the commit, it publishes the events that `applyChange` appended.
 */
export async function changeChannel(
    { database, keyRing, realtime }: ServerContext,
    caller: Caller,
    channelId: string,
    applyChange: (change: ChannelChange) => Promise<void>,
): Promise<ChangeResult> {
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const { after, events } = await database.transaction().execute(async (transaction) => {
        await lockChannel(transaction, caller.orgId, channelId);
        const channel = await authorizeChannelAccess(transaction, caller, channelId);
        await applyChange({ channel, cipher, transaction });

        const after = channel.lastSequenceNumber;
        const rows = await listEventRows(transaction, channelId, { after, limit: null });
        return { after, events: await presentEvents(transaction, cipher, rows) };
    });
    for (const event of events) {
        publishEvent(realtime, event);
    }
    return { sequenceNumber: after + events.length };
}
