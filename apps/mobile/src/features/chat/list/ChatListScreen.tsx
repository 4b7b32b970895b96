import { type ChannelFilter, useChannels, useChannelSyncState } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    FilterChips,
    IconButton,
    OfflineBanner,
    Screen,
    SearchField,
    TitleHeader,
} from "../../../components";
import { PermissionPrompt } from "../../notifications";
import { ChatListSearchResults } from "../search/ChatListSearchResults";
import { ChannelList } from "./ChannelList";

const FILTERS = ["all", "unread", "channels", "direct"] as const;

export function ChatListScreen(): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const [filter, setFilter] = useState<ChannelFilter>("all");
    const [searchText, setSearchText] = useState("");
    const isSearching = searchText.trim() !== "";
    const channels = useChannels({ filter: isSearching ? "all" : filter, searchText });
    const isSynced = useChannelSyncState().status === "synced";
    const hasNoChannels =
        isSynced &&
        filter === "all" &&
        !isSearching &&
        !channels.isPlaceholderData &&
        channels.data?.length === 0;

    return (
        <Screen>
            <TitleHeader
                actions={
                    <IconButton
                        icon="add"
                        label={t("create.conversation")}
                        onPress={() => navigation.navigate("NewConversation")}
                        variant="accent"
                    />
                }
                title={t("title")}
            />
            <OfflineBanner message={isSearching ? t("search.offline") : undefined} />
            {!hasNoChannels && (
                <SearchField
                    className="px-4 pt-2"
                    onChangeText={setSearchText}
                    value={searchText}
                />
            )}
            {!hasNoChannels && !isSearching && (
                <FilterChips
                    onChange={setFilter}
                    options={FILTERS.map((value) => ({ label: t(`filter.${value}`), value }))}
                    value={filter}
                />
            )}
            {isSearching ? (
                <ChatListSearchResults channels={channels.data} searchText={searchText} />
            ) : (
                <>
                    <ChannelList filter={filter} query={channels} />
                    {Boolean(channels.data?.length) && <PermissionPrompt />}
                </>
            )}
        </Screen>
    );
}
