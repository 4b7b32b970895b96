import type { Logger } from "pino";

import type { MediaListener } from "../media-server.ts";
import type { JanusConnection } from "./connection.ts";
import type { FeedStream } from "./feeds.ts";
import type { JanusMessage, JanusSubscriberStream } from "./messages.ts";
import type { Subscription } from "./subscription-plan.ts";

import { coalesceRuns } from "../../coalesce-runs.ts";
import { getStreamIdentity } from "./feeds.ts";
import { NO_SUCH_FEED } from "./messages.ts";
import { planSubscriptions } from "./subscription-plan.ts";

// Janus takes a lower layer after this long without a packet. Its default, 250 ms, also triggers
// on a camera with a low frame rate.
const LAYER_FALLBACK_MICROSECONDS = 1_000_000;

interface SubscriberOptions {
    connection: JanusConnection;
    listener: MediaListener;
    logger: Logger;
    roomName: string;
}

export interface Subscriber {
    setStreams: (streams: FeedStream[]) => void;
    answer: (sdp: string) => Promise<void>;
    close: () => void;
}

/** Keeps one subscriber connection equal to the streams that were set last. */
export async function attachSubscriber(options: SubscriberOptions): Promise<Subscriber> {
    const { connection, listener, logger, roomName } = options;
    let requestedStreams: FeedStream[] = [];
    let subscriptions: Subscription[] = [];
    let negotiation: "answered" | "closed" | "not-started" | "offered" = "not-started";

    function setSubscriptions(nextSubscriptions: Subscription[]): void {
        subscriptions = nextSubscriptions;
        listener.onAssignments(
            subscriptions
                .filter(({ setting }) => setting !== "paused")
                .map(({ feedId, mid, type }) => ({ ...getStreamIdentity(feedId, type), mid })),
        );
    }

    function convertStream({ feed_id: feedId, mid, type }: JanusSubscriberStream): Subscription[] {
        const existing = subscriptions.find(
            (entry) => entry.mid === mid && entry.feedId === feedId,
        );
        // Janus forwards a newly bound section at once, and audio has no layer to configure.
        const setting = type === "audio" ? 0 : "default";
        return feedId === undefined ? [] : [existing ?? { feedId, mid, setting, type }];
    }

    function handleMessage({ janus, jsep, plugindata }: JanusMessage): void {
        if (jsep) {
            negotiation = "offered";
            listener.onOffer(jsep.sdp);
        }
        if (plugindata.data.streams) {
            setSubscriptions(plugindata.data.streams.flatMap(convertStream));
            scheduleUpdate();
        }
        if (janus === "slowlink") {
            listener.onSlowLink();
        }
        if (janus === "hangup") {
            listener.onClosed();
        }
    }

    /** A feed can leave at any moment. Its departure then sets the streams again. */
    async function bindFeeds(body: object): Promise<void> {
        await handle.sendMessage(body, { acceptedErrorCode: NO_SUCH_FEED });
    }

    async function configureSubscriptions(configurations: Subscription[]): Promise<void> {
        setSubscriptions(
            subscriptions.map(
                (entry) => configurations.find(({ mid }) => mid === entry.mid) ?? entry,
            ),
        );
        await handle.sendMessage({
            request: "configure",
            streams: configurations.map(({ mid, setting }) =>
                setting === "paused"
                    ? { mid, send: false }
                    : {
                          fallback: LAYER_FALLBACK_MICROSECONDS,
                          mid,
                          send: true,
                          substream: setting,
                      },
            ),
        });
    }

    const updateSubscriptions = coalesceRuns(async () => {
        if (negotiation === "closed") {
            return;
        }
        const plan = planSubscriptions(subscriptions, requestedStreams);
        if (plan.configurations.length > 0) {
            await configureSubscriptions(plan.configurations);
        }
        if (plan.switches.length > 0) {
            await bindFeeds({
                request: "switch",
                streams: plan.switches.map(({ mid, stream }) => ({
                    ...describeStream(stream),
                    sub_mid: mid,
                })),
            });
        }
        const streams = plan.additions.map(describeStream);
        if (streams.length > 0 && negotiation === "not-started") {
            await bindFeeds({ request: "join", ptype: "subscriber", room: roomName, streams });
        } else if (streams.length > 0 && negotiation === "answered") {
            await bindFeeds({ request: "subscribe", streams });
        }
    });

    function scheduleUpdate(): void {
        updateSubscriptions().catch((error: unknown) => {
            if (negotiation !== "closed") {
                logger.warn({ err: error }, "Updating a subscriber's streams failed");
                listener.onClosed();
            }
        });
    }

    const handle = await connection.attachHandle({
        onClose: listener.onClosed,
        onMessage: handleMessage,
    });
    return {
        setStreams(streams) {
            requestedStreams = streams;
            scheduleUpdate();
        },
        async answer(sdp) {
            negotiation = "answered";
            await handle.sendMessage({ request: "start" }, { jsep: { sdp, type: "answer" } });
            scheduleUpdate();
        },
        close() {
            negotiation = "closed";
            handle.detach();
        },
    };
}

function describeStream({ feedId, feedMid, layer }: FeedStream): object {
    return { feed: feedId, mid: feedMid, substream: layer };
}
