import type { ConversationItem } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { useFormats } from "../../../i18n";

interface DividerProps {
    isAccent?: boolean;
    label: string;
}

function Divider({ isAccent = false, label }: DividerProps): ReactNode {
    const line = <View className={`h-px flex-1 ${isAccent ? "bg-accent-border" : "bg-border"}`} />;
    return (
        <View className="flex-row items-center gap-2.5 px-4 pb-0.5 pt-3">
            {line}
            <Text
                className="shrink text-center"
                role="heading"
                tone={isAccent ? "accent" : "muted"}
                variant="label"
            >
                {label}
            </Text>
            {line}
        </View>
    );
}

/** The day and "New" labels above `item`, on one line when both apply. */
export function ItemDividers({ item }: { item: ConversationItem }): ReactNode {
    const { t } = useTranslation("chat");
    const { formatDay } = useFormats();
    const labels = [
        item.startsDay && formatDay(item.message.createdAt),
        item.startsUnread && t("conversation.new"),
    ].filter(Boolean);
    return labels.length > 0 && <Divider isAccent={item.startsUnread} label={labels.join(" · ")} />;
}
