import type { ChannelSummary } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useMemberSearch } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";

import { SearchResults } from "./SearchResults";

/** Keeps the messages within reach when a short text matches much of the directory. */
const MAX_MEMBER_COUNT = 5;

interface ChatListSearchResultsProps {
    /** The conversations whose title matches `searchText`. */
    channels?: ChannelSummary[];
    searchText: string;
}

/** Adds the members whose DM is not among `channels`. The directory is searched on the device. */
export function ChatListSearchResults({
    channels = [],
    searchText,
}: ChatListSearchResultsProps): ReactNode {
    const excludedIds = new Set([useSession().userId, ...channels.map(({ peerId }) => peerId)]);
    const members = useMemberSearch(searchText)
        .filter(({ id }) => !excludedIds.has(id))
        .slice(0, MAX_MEMBER_COUNT);
    return <SearchResults channels={channels} members={members} searchText={searchText} />;
}
