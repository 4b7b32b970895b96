import type { Member } from "@kontor/client/api";

import { useChannelMemberIds } from "@kontor/client/chat";
import { useMemberSearch } from "@kontor/client/members";
import { useMemo } from "react";

interface ChannelMembers {
    /** Undefined until `query` has data. */
    members: Member[] | undefined;
    query: ReturnType<typeof useChannelMemberIds>;
}

/** The channel's active members that match `searchText`, in directory order. */
export function useChannelMembers(channelId: string, searchText = ""): ChannelMembers {
    const query = useChannelMemberIds(channelId);
    const matches = useMemberSearch(searchText);
    const members = useMemo(() => {
        const memberIds = new Set(query.data);
        return query.data && matches.filter((member) => memberIds.has(member.id));
    }, [matches, query.data]);
    return { members, query };
}
