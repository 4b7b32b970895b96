import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useMessageActions, usePinnedMessages } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarHeader, EmptyState, List, OfflineBanner, useToast } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { PinnedMessageCard } from "./PinnedMessageCard";

export function PinnedMessagesScreen({ route }: ChannelScreenProps): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const { showToast } = useToast();
    const { setPinned } = useMessageActions();
    const pins = usePinnedMessages(route.params.channelId);

    async function unpinMessage(message: ChatMessage): Promise<void> {
        await setPinned(message, false);
        showToast(t("pins.removed"), {
            label: t("common:undo"),
            onPress: () => setPinned(message, true),
        });
    }

    return (
        <ChannelLoader channelId={route.params.channelId}>
            {(channel) => (
                <>
                    <BarHeader subtitle={getChannelLabel(channel)} title={t("pins.title")} />
                    <OfflineBanner />
                    <List
                        empty={
                            <EmptyState
                                icon="pin-outline"
                                message={t("pins.emptyMessage")}
                                title={t("pins.empty")}
                            />
                        }
                        getKey={(message) => message.id}
                        header={<View className="h-3" />}
                        items={pins.data}
                        query={pins}
                        renderItem={(message) => (
                            <PinnedMessageCard
                                message={message}
                                onUnpin={() => unpinMessage(message)}
                            />
                        )}
                    />
                </>
            )}
        </ChannelLoader>
    );
}
