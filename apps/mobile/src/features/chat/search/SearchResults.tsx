import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import {
    type ChannelSummary,
    MIN_SEARCH_LENGTH,
    useMessageSearch,
    useSearchConsent,
} from "@kontor/client/chat";
import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, EmptyState, List, SectionLabel, useSearchQuery } from "../../../components";
import { ChannelRow } from "../list/ChannelRow";
import { type MessageResult, MessageResultRow } from "./MessageResultRow";
import { NoDeviceResults } from "./NoDeviceResults";
import { PersonResultRow } from "./PersonResultRow";
import { SearchConsentBanner } from "./SearchConsentBanner";

type ResultItem =
    | { channel: ChannelSummary; key: string; type: "channel" }
    | { key: "conversations" | "messages" | "people"; type: "label" }
    | { key: string; member: Member; type: "member" }
    | { key: string; message: MessageResult; type: "message" };

interface SearchResultsProps {
    /** Restricts the message search to one channel. */
    channelId?: string;
    /** Conversations whose title matches, listed above the messages. */
    channels?: ChannelSummary[];
    /** Listed between the conversations and the messages. */
    members?: Member[];
    searchText: string;
}

export function SearchResults({
    channelId,
    channels = [],
    members = [],
    searchText,
}: SearchResultsProps): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const isOnline = useIsOnline();
    const query = searchText.trim();
    const debouncedQuery = useSearchQuery(query);
    const consent = useSearchConsent(debouncedQuery);
    // The search of one E2E channel never reaches the server, and that of a plain one must.
    const isServerAllowed = channelId !== undefined || consent.status === "granted";
    const includesServer = isOnline && isServerAllowed;
    const search = useMessageSearch({ channelId, includesServer, query: debouncedQuery });
    const hasQuery = query.length >= MIN_SEARCH_LENGTH;
    const messages = hasQuery ? search.data : [];
    const items = createItems(channels, members, messages ?? []);
    // The previous search's items stay while the next one runs, also if there were none.
    const isIncomplete = messages === undefined || search.isFetching;

    function renderItem(item: ResultItem): ReactNode {
        switch (item.type) {
            case "channel":
                return <ChannelRow channel={item.channel} />;
            case "label":
                return <SectionLabel label={t(`search.${item.key}`)} />;
            case "member":
                return <PersonResultRow member={item.member} />;
            case "message":
                return <MessageResultRow message={item.message} searchText={debouncedQuery} />;
        }
    }

    return (
        <View className="flex-1 pt-2">
            {hasQuery && !isServerAllowed && <SearchConsentBanner consent={consent} />}
            {search.isError && channels.length + members.length > 0 && (
                <Banner
                    action={{ label: t("common:retry"), onPress: () => search.refetch() }}
                    icon="alert-circle-outline"
                    message={t("search.failed")}
                />
            )}
            <List
                empty={
                    hasQuery ? (
                        <NoDeviceResults />
                    ) : (
                        <EmptyState
                            icon="search-outline"
                            message={t("search.hint", { limit: MIN_SEARCH_LENGTH })}
                            title={t("search.title")}
                        />
                    )
                }
                getItemType={(item) => item.type}
                getKey={(item) => item.key}
                isFiltered={hasQuery && includesServer}
                items={isIncomplete && items.length === 0 ? undefined : items}
                query={hasQuery ? search : undefined}
                renderItem={renderItem}
            />
        </View>
    );
}

function createItems(
    channels: ChannelSummary[],
    members: Member[],
    messages: MessageResult[],
): ResultItem[] {
    const items: ResultItem[] = [];
    if (channels.length > 0) items.push({ key: "conversations", type: "label" });
    for (const channel of channels) items.push({ channel, key: channel.id, type: "channel" });
    if (members.length > 0) items.push({ key: "people", type: "label" });
    for (const member of members) items.push({ key: member.id, member, type: "member" });
    if (messages.length > 0) items.push({ key: "messages", type: "label" });
    for (const message of messages) items.push({ key: message.id, message, type: "message" });
    return items;
}
