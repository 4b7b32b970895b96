import type { Database } from "../../database";
import type { Timeline } from "../timeline";

import { getTimelineId, parseTimelineId } from "../timeline";

export async function readDraft(database: Database, timeline: Timeline): Promise<string> {
    const draft = await database
        .selectFrom("messageDrafts")
        .select("body")
        .where("timelineId", "=", getTimelineId(timeline))
        .executeTakeFirst();
    return draft?.body ?? "";
}

/** Lists the timelines of `channelId` that have a draft. */
export async function listDraftTimelines(
    database: Database,
    channelId: string,
): Promise<Timeline[]> {
    const rows = await database
        .selectFrom("messageDrafts")
        .select("timelineId")
        .where("channelId", "=", channelId)
        .execute();
    return rows.map(({ timelineId }) => parseTimelineId(timelineId));
}

/** A blank `body` deletes the draft. */
export async function writeDraft(
    database: Database,
    timeline: Timeline,
    body: string,
): Promise<void> {
    const timelineId = getTimelineId(timeline);
    if (body.trim() === "") {
        await database.deleteFrom("messageDrafts").where("timelineId", "=", timelineId).execute();
    } else {
        const draft = { timelineId, channelId: timeline.channelId, body };
        await database.replaceInto("messageDrafts").values(draft).execute();
    }
}
