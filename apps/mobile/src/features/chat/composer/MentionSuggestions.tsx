import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView } from "react-native";

import { Avatar, Text } from "../../../components";
import { useChannelMembers } from "../use-channel-members";

const MAX_SUGGESTION_COUNT = 12;

interface MentionSuggestionsProps {
    channelId: string;
    onSelect: (member: Member) => void;
    query: string;
}

export function MentionSuggestions({
    channelId,
    onSelect,
    query,
}: MentionSuggestionsProps): ReactNode {
    const { t } = useTranslation("chat");
    const { userId } = useSession();
    const { members = [] } = useChannelMembers(channelId, query);
    const suggestions = members
        .filter((member) => member.id !== userId && query !== `${member.displayName} `)
        .slice(0, MAX_SUGGESTION_COUNT);

    if (suggestions.length === 0) return null;
    return (
        <ScrollView
            className="max-h-[156px] border-b border-border"
            keyboardShouldPersistTaps="always"
        >
            {suggestions.map((member) => (
                <Pressable
                    aria-label={t("composer.mention", { name: member.displayName })}
                    className="min-h-11 flex-row items-center gap-2.5 px-4 active:bg-surface-elevated"
                    key={member.id}
                    onPress={() => onSelect(member)}
                    role="button"
                >
                    <Avatar id={member.id} name={member.displayName} size={28} />
                    <Text className="shrink" numberOfLines={1} variant="rowTitle">
                        {member.displayName}
                    </Text>
                    <Text className="flex-1" numberOfLines={1} variant="caption">
                        {member.email}
                    </Text>
                </Pressable>
            ))}
        </ScrollView>
    );
}
