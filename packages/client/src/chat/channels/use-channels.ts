import type { UseQueryResult } from "@tanstack/react-query";

import type { CatchUpState } from "../sync/catch-up";
import type { ChannelOverview } from "./channel-overviews";
import type { ChannelFilter, ChannelSummary } from "./channel-summary";

import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { useMembersById } from "../../members";
import { useLocalQuery, useSession } from "../../session";
import { foldText } from "../../text";
import { createIdentityCache } from "../identity-cache";
import { listMemberIds } from "../storage/members";
import { FIRST_SEQUENCE_NUMBER } from "../sync/channel-sync";
import { countUnreadMessages, listChannelOverviews, OVERVIEW_TABLES } from "./channel-overviews";
import { matchesFilter, summarizeChannel } from "./channel-summary";

interface ChannelListOptions {
    filter?: ChannelFilter;
    searchText?: string;
}

export function useChannels({
    filter = "all",
    searchText = "",
}: ChannelListOptions = {}): UseQueryResult<ChannelSummary[]> {
    const session = useSession();
    const getSummary = useChannelSummarizer();
    const [shareOverviews] = useState(() => createIdentityCache<ChannelOverview>(({ id }) => id));
    return useLocalQuery({
        queryKey: ["channels"],
        tables: OVERVIEW_TABLES,
        query: async () => shareOverviews(await listChannelOverviews(session)),
        structuralSharing: false,
        select: useCallback(
            (overviews: ChannelOverview[]) => {
                const channels = overviews
                    .map(getSummary)
                    .filter((channel) => matchesFilter(channel, filter));
                const term = foldText(searchText.trim().replace(/^#/, ""));
                return term
                    ? channels.filter(({ title }) => foldText(title).includes(term))
                    : channels;
            },
            [filter, getSummary, searchText],
        ),
    });
}

/** `data` is null if the member has no access. A channel that is not stored is fetched first. */
export function useChannel(channelId: string): UseQueryResult<ChannelSummary | null> {
    const session = useSession();
    const getSummary = useChannelSummarizer();
    return useLocalQuery({
        queryKey: ["channels", channelId],
        tables: OVERVIEW_TABLES,
        async query() {
            const overviews = await listChannelOverviews(session, channelId);
            if (overviews.length > 0) return overviews;
            await session.services.chat.sync.syncChannel(channelId, FIRST_SEQUENCE_NUMBER);
            return listChannelOverviews(session, channelId);
        },
        select: ([overview]: ChannelOverview[]) => (overview ? getSummary(overview) : null),
    });
}

export function useChannelMemberIds(channelId: string): UseQueryResult<string[]> {
    return useLocalQuery({
        queryKey: ["channel-members", channelId],
        tables: ["channelMembers"],
        query: (database) => listMemberIds(database, channelId),
    });
}

export function useTotalUnreadCount(): number {
    const { data = 0 } = useLocalQuery({
        queryKey: ["unread-message-count"],
        tables: ["channels", "unreadMessages"],
        query: countUnreadMessages,
    });
    return data;
}

export function useChannelSyncState(): CatchUpState {
    return useStore(useSession().services.chat.catchUp.store);
}

/** Caches by overview, so that an unchanged channel keeps its summary and is not parsed again. */
function useChannelSummarizer(): (overview: ChannelOverview) => ChannelSummary {
    const membersById = useMembersById();
    return useMemo(() => {
        const summaries = new WeakMap<ChannelOverview, ChannelSummary>();
        const getName = (userId: string) => membersById.get(userId)?.displayName ?? "";
        return (overview) => {
            const summary = summaries.get(overview) ?? summarizeChannel(overview, getName);
            summaries.set(overview, summary);
            return summary;
        };
    }, [membersById]);
}
