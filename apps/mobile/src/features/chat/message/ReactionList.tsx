import type { ChatMessage } from "@kontor/client/chat";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, FilterChips, List, ListRow, Text } from "../../../components";
import { useMemberNames } from "../use-member-names";

const ALL_EMOJI = "all";

interface ReactionListProps {
    initialEmoji?: string;
    reactions: ChatMessage["reactions"];
}

/** Who reacted, with a filter for each emoji. */
export function ReactionList({
    initialEmoji = ALL_EMOJI,
    reactions,
}: ReactionListProps): ReactNode {
    const { t } = useTranslation("chat");
    const getName = useMemberNames();
    const [filter, setFilter] = useState(initialEmoji);
    const entries = reactions
        .filter(({ emoji }) => filter === ALL_EMOJI || filter === emoji)
        .flatMap(({ emoji, userIds }) => userIds.map((userId) => ({ emoji, userId })));

    return (
        <>
            <FilterChips
                onChange={setFilter}
                options={[
                    { label: t("filter.all"), value: ALL_EMOJI },
                    ...reactions.map(({ count, emoji }) => ({
                        label: `${emoji} ${String(count)}`,
                        value: emoji,
                    })),
                ]}
                value={filter}
            />
            <List
                empty={null}
                getKey={({ emoji, userId }) => emoji + userId}
                items={entries}
                renderItem={({ emoji, userId }) => (
                    <ListRow
                        leading={<Avatar id={userId} name={getName(userId)} size={34} />}
                        title={getName(userId)}
                        trailing={<Text variant="heading">{emoji}</Text>}
                    />
                )}
            />
        </>
    );
}
