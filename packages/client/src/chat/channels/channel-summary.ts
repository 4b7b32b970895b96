import type { Member } from "../../api";
import type { ChannelOverview } from "./channel-overviews";

import { getPlainText } from "../body/plain-text";

export type ChannelFilter = "all" | "channels" | "direct" | "unread";

export interface ChannelSummary extends Omit<ChannelOverview, "lastMessage" | "name"> {
    /** The channel's name, or the display name of a DM's peer. */
    title: string;
    preview: { senderId: string; text: string; deleted: boolean } | null;
}

export function summarizeChannel(
    { lastMessage, name, ...channel }: ChannelOverview,
    getName: (userId: string) => string,
): ChannelSummary {
    return {
        ...channel,
        title: channel.peerId === null ? (name ?? "") : getName(channel.peerId),
        preview: lastMessage && {
            senderId: lastMessage.senderId,
            text: getPlainText(lastMessage.body ?? "", getName),
            deleted: lastMessage.body === null,
        },
    };
}

export function matchesFilter(channel: ChannelSummary, filter: ChannelFilter): boolean {
    switch (filter) {
        case "all":
            return true;
        case "channels":
            return channel.kind === "channel";
        case "direct":
            return channel.kind === "dm";
        case "unread":
            return channel.unreadCount > 0;
    }
}

/** Whether the server lets `member` rename `channel` and remove its members. */
export function canManageChannel(
    channel: ChannelSummary,
    member: Pick<Member, "id" | "role">,
): boolean {
    const isManager = channel.creatorId === member.id || member.role === "admin";
    return channel.kind === "channel" && channel.isMember && isManager;
}
