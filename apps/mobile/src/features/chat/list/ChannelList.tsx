import { ApiError } from "@kontor/client/api";
import {
    type ChannelFilter,
    type ChannelSummary,
    type useChannels,
    useChannelSyncState,
    useRefreshChannels,
} from "@kontor/client/chat";
import { useIsOnline } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, List, QueryFallback, RefreshFailedBanner } from "../../../components";
import { ChannelActionSheet } from "./ChannelActionSheet";
import { ChannelRow } from "./ChannelRow";

interface ChannelListProps {
    filter: ChannelFilter;
    query: ReturnType<typeof useChannels>;
}

export function ChannelList({ filter, query }: ChannelListProps): ReactNode {
    const refreshChannels = useRefreshChannels();
    const [selectedChannel, setSelectedChannel] = useState<ChannelSummary | null>(null);
    const { status } = useChannelSyncState();

    return (
        <>
            {status === "failed" && Boolean(query.data?.length) && (
                <RefreshFailedBanner onRetry={() => refreshChannels.mutateAsync()} />
            )}
            <List
                empty={<NoChannels filter={filter} />}
                getKey={(channel) => channel.id}
                items={query.data}
                onRefresh={() => refreshChannels.mutateAsync()}
                query={query}
                renderItem={(channel) => (
                    <ChannelRow channel={channel} onLongPress={setSelectedChannel} />
                )}
            />
            {selectedChannel && (
                <ChannelActionSheet
                    channel={selectedChannel}
                    onClose={() => setSelectedChannel(null)}
                />
            )}
        </>
    );
}

/** An empty local list means "no conversations" only after the server has confirmed it. */
function NoChannels({ filter }: { filter: ChannelFilter }): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { status } = useChannelSyncState();
    const refreshChannels = useRefreshChannels();

    if (filter === "unread") {
        return (
            <EmptyState
                icon="checkmark-done-outline"
                message={t("empty.unreadMessage")}
                title={t("empty.unread")}
            />
        );
    }
    if (filter === "all" && status !== "synced") {
        const errorCode = isOnline ? "unexpected_error" : "network_error";
        return (
            <QueryFallback
                query={{
                    error: status === "failed" || !isOnline ? new ApiError(errorCode) : null,
                    refetch: () => refreshChannels.mutateAsync(),
                }}
            />
        );
    }
    return (
        <EmptyState
            action={{
                label: t("create.conversation"),
                onPress: () => navigation.navigate("NewConversation"),
            }}
            icon="chatbubbles-outline"
            message={t("empty.message")}
            title={t(`empty.${filter}`)}
        />
    );
}
