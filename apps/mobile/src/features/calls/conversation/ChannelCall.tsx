import type { ReactNode } from "react";

import { useLiveCalls } from "@kontor/client/calls";
import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../../components";
import { LiveCallCard } from "../LiveCallCard";
import { useStartCall } from "../use-call-link";

export function ChannelCallButton({ channelId }: { channelId: string }): ReactNode {
    const { t } = useTranslation("calls");
    const isOnline = useIsOnline();
    const startCall = useStartCall();
    return (
        <IconButton
            icon="videocam-outline"
            isDisabled={!isOnline}
            label={t("start")}
            onPress={() => startCall(channelId)}
        />
    );
}

/** Stays above the messages while the conversation has a live call. */
export function ChannelCallCard({ channelId }: { channelId: string }): ReactNode {
    const call = useLiveCalls().data?.find((candidate) => candidate.channelId === channelId);
    return (
        call && (
            <View className="border-b border-border px-3 py-2">
                <LiveCallCard call={call} />
            </View>
        )
    );
}
