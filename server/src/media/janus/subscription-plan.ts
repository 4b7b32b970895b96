import type { FeedStream } from "./feeds.ts";

/** A media section of the subscriber connection that is bound to a feed. */
export interface Subscription {
    feedId: string;
    mid: string;
    /** The configured layer. It is `default` after Janus bound a video section to a feed. */
    setting: "default" | "paused" | number;
    type: string;
}

export interface SubscriptionPlan {
    /** These need a renegotiation. */
    additions: FeedStream[];
    /** Subscriptions with their new `setting`. */
    configurations: Subscription[];
    /** Streams that take over a media section which nothing requests any more. */
    switches: { mid: string; stream: FeedStream }[];
}

export function planSubscriptions(
    subscriptions: Subscription[],
    streams: FeedStream[],
): SubscriptionPlan {
    const plan: SubscriptionPlan = { additions: [], configurations: [], switches: [] };
    const unboundStreams = new Set(
        streams.filter((stream) => !subscriptions.some((entry) => isBoundTo(entry, stream))),
    );
    for (const subscription of subscriptions) {
        const boundStream = streams.find((stream) => isBoundTo(subscription, stream));
        const successor = [...unboundStreams].find(({ type }) => type === subscription.type);
        const setting = boundStream?.layer ?? "paused";
        if (boundStream === undefined && successor !== undefined) {
            plan.switches.push({ mid: subscription.mid, stream: successor });
            unboundStreams.delete(successor);
        } else if (setting !== subscription.setting) {
            plan.configurations.push({ ...subscription, setting });
        }
    }
    return { ...plan, additions: [...unboundStreams] };
}

function isBoundTo(subscription: Subscription, stream: FeedStream): boolean {
    return subscription.feedId === stream.feedId && subscription.type === stream.type;
}
