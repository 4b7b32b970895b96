import type { ChannelSummary } from "@kontor/client/chat";

/** The name of `channel` inside a sentence: "#procurement" or "Sofia Duarte". */
export function getChannelLabel(channel: ChannelSummary): string {
    return channel.kind === "channel" ? `#${channel.title}` : channel.title;
}
