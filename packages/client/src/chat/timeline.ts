/** The replies to `parentId`, or else the channel's messages that have no parent. */
export interface Timeline {
    channelId: string;
    parentId?: string | null;
}

/** A thread's id contains `channelId`, because a sender can choose a channel's id as a message id. */
export function getTimelineId({ channelId, parentId }: Timeline): string {
    return parentId ? `${channelId}/${parentId}` : channelId;
}

export function parseTimelineId(timelineId: string): Timeline {
    const [channelId = "", parentId = null] = timelineId.split("/");
    return { channelId, parentId };
}
