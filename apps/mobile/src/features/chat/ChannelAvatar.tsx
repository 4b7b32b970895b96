import type { ReactNode } from "react";

import { type ChannelSummary, useIsPresent } from "@kontor/client/chat";
import { View } from "react-native";

import { Avatar, Span } from "../../components";

interface ChannelAvatarProps {
    channel: ChannelSummary;
    size?: number;
}

export function ChannelAvatar({ channel, size = 40 }: ChannelAvatarProps): ReactNode {
    const isPresent = useIsPresent(channel.peerId);
    if (channel.peerId !== null) {
        return <Avatar id={channel.peerId} isOnline={isPresent} name={channel.title} size={size} />;
    }
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-row border border-border-strong bg-surface-elevated"
            style={{ height: size, width: size }}
        >
            <Span
                allowFontScaling={false}
                className="font-semibold"
                style={{ fontSize: size * 0.45 }}
                tone="muted"
            >
                #
            </Span>
        </View>
    );
}
