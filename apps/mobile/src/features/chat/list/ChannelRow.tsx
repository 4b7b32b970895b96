import { type ChannelSummary, getPlainText } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge, Icon, ListRow, Span, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { getFirstName } from "../../people";
import { ChannelAvatar } from "../ChannelAvatar";
import { ChannelStatusIcons } from "../ChannelStatusIcons";
import { useMemberNames } from "../use-member-names";

interface ChannelRowProps {
    channel: ChannelSummary;
    onLongPress?: (channel: ChannelSummary) => void;
}

export const ChannelRow = memo(function ChannelRow({
    channel,
    onLongPress,
}: ChannelRowProps): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const { formatTimestamp } = useFormats();
    const hasMention = channel.mentionCount > 0;
    const isHighlighted = hasMention || (channel.unreadCount > 0 && !channel.isMuted);

    return (
        <ListRow
            isHighlighted={isHighlighted}
            leading={<ChannelAvatar channel={channel} />}
            onLongPress={onLongPress && (() => onLongPress(channel))}
            onPress={() => navigation.navigate("Conversation", { channelId: channel.id })}
            title={channel.title}
            titleAccessory={
                <>
                    <ChannelStatusIcons channel={channel} />
                    <Text
                        className="ml-auto"
                        tone={isHighlighted ? "accent" : "muted"}
                        variant="metadata"
                    >
                        {formatTimestamp(channel.lastActivityAt)}
                    </Text>
                </>
            }
        >
            <View className="min-h-[22px] flex-row items-center gap-1">
                <Text className="flex-1" numberOfLines={1} variant="caption">
                    <ChannelPreview channel={channel} />
                </Text>
                {channel.hasFailedSend && (
                    <Icon label={t("failure.send")} name="alert-circle" tone="accent" />
                )}
                {hasMention && (
                    <Icon label={t("list.mentioned")} name="at" size={18} tone="accent" />
                )}
                {channel.unreadCount > 0 && (
                    <View aria-label={t("list.unread", { count: channel.unreadCount })} role="img">
                        <CountBadge count={channel.unreadCount} isMuted={!isHighlighted} />
                    </View>
                )}
            </View>
        </ListRow>
    );
});

function ChannelPreview({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation(["chat", "encryption"]);
    const { userId } = useSession();
    const getName = useMemberNames();
    const { draft, preview } = channel;

    if (draft !== null) {
        return (
            <>
                <Span tone="accent">{t("list.draft")}</Span> {getPlainText(draft, getName)}
            </>
        );
    }
    if (channel.e2e) return t(preview ? "encryption:preview" : "encryption:label");
    if (preview === null) return t("list.noMessages");
    if (preview.deleted) return <Span className="italic">{t("message.deleted")}</Span>;
    if (preview.senderId === userId)
        return t("list.preview", { name: t("you"), text: preview.text });
    if (channel.kind === "dm") return preview.text;
    return t("list.preview", { name: getFirstName(getName(preview.senderId)), text: preview.text });
}
