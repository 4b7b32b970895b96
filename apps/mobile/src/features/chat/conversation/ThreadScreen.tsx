import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BarHeader, IconButton } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { ChannelLoader } from "../ChannelLoader";
import { ConnectionBanner } from "./ConnectionBanner";
import { ConversationView } from "./ConversationView";

type ThreadScreenProps = StaticScreenProps<{
    channelId: string;
    messageId?: string;
    parentId: string;
}>;

export function ThreadScreen({ route }: ThreadScreenProps): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const { channelId, messageId, parentId } = route.params;
    return (
        <ChannelLoader channelId={channelId} key={messageId ?? parentId}>
            {(channel) => (
                <>
                    <BarHeader
                        actions={
                            messageId !== undefined && (
                                <IconButton
                                    icon="chatbubbles-outline"
                                    label={t("thread.showInConversation")}
                                    onPress={() =>
                                        navigation.navigate("Conversation", {
                                            channelId,
                                            messageId: parentId,
                                        })
                                    }
                                />
                            )
                        }
                        subtitle={getChannelLabel(channel)}
                        title={t("thread.title")}
                    />
                    <ConnectionBanner />
                    <ConversationView
                        anchorMessageId={messageId}
                        channel={channel}
                        parentId={parentId}
                    />
                </>
            )}
        </ChannelLoader>
    );
}
