import type { ChannelCommitEvent } from "../../api";
import type { Database } from "../../database";

import { getEventKey } from "../sync/apply-channel-event";

export interface AppliedCommit {
    sequenceNumber: number;
    eventKey: string | null;
}

export async function insertAppliedCommit(
    database: Database,
    channelId: string,
    event: ChannelCommitEvent,
): Promise<void> {
    await database
        .replaceInto("mlsAppliedCommits")
        .values({ channelId, sequenceNumber: event.sequenceNumber, eventKey: getEventKey(event) })
        .execute();
}

/** Lists the commits after `sequenceNumber`, newest first. */
export function listAppliedCommits(
    database: Database,
    channelId: string,
    sequenceNumber: number,
): Promise<AppliedCommit[]> {
    return database
        .selectFrom("mlsAppliedCommits")
        .select(["sequenceNumber", "eventKey"])
        .where("channelId", "=", channelId)
        .where("sequenceNumber", ">", sequenceNumber)
        .orderBy("sequenceNumber", "desc")
        .execute();
}
