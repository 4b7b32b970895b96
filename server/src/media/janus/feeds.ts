import type { FeedSource, StreamIdentity, StreamRequest } from "../media-server.ts";
import type { JanusPublisher } from "./messages.ts";

import { randomUUID } from "node:crypto";

/** A requested stream in Janus's terms. */
export interface FeedStream {
    feedId: string;
    feedMid: string;
    layer: number;
    type: string;
}

/** The random suffix separates a feed from the one that the participant had before a rejoin. */
export function createFeedId(participantId: string, source: FeedSource): string {
    return `${participantId}/${source}/${randomUUID()}`;
}

export function getStreamIdentity(feedId: string, type: string): StreamIdentity {
    const [participantId = "", feedSource] = feedId.split("/");
    const videoSource = feedSource === "screen" ? "screen" : "camera";
    return { participantId, source: type === "audio" ? "microphone" : videoSource };
}

/** Omits the requests whose feed is not published. `publishers` is in the order of publication. */
export function resolveRequests(
    publishers: JanusPublisher[],
    requests: StreamRequest[],
): FeedStream[] {
    return requests.flatMap(({ layer, participantId, source }) => {
        const type = source === "microphone" ? "audio" : "video";
        const prefix = `${participantId}/${source === "screen" ? "screen" : "camera"}/`;
        const publisher = publishers.findLast(({ id }) => id.startsWith(prefix));
        const stream = publisher?.streams.find((candidate) => candidate.type === type);
        return publisher && stream
            ? { feedId: publisher.id, feedMid: stream.mid, layer, type }
            : [];
    });
}
