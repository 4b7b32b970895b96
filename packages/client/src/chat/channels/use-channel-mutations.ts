import type { UseMutationResult } from "@tanstack/react-query";

import type { CreateChannelBody } from "../../api";
import type { ChannelActions } from "./channel-actions";

import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { useSession } from "../../session";

type Mutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

export function useCreateChannel(): Mutation<Omit<CreateChannelBody, "id">, string> {
    const { createChannel } = useChannelActions();
    // A retry after a lost response repeats the id, and so creates no second channel.
    const [id, setId] = useState(() => createUuid());
    return useMutation({
        mutationFn: (channel) => createChannel({ ...channel, id }),
        onSuccess: () => setId(createUuid()),
    });
}

/** Without `e2e`, a new DM follows the org's default. */
export function useOpenDirectMessage(e2e?: boolean): Mutation<string, string> {
    const { openDirectMessage } = useChannelActions();
    return useMutation({ mutationFn: (userId) => openDirectMessage(userId, e2e) });
}

export function useRenameChannel(channelId: string): Mutation<string> {
    const { renameChannel } = useChannelActions();
    return useMutation({ mutationFn: (name) => renameChannel(channelId, name) });
}

export function useAddChannelMembers(channelId: string): Mutation<string[]> {
    const { addMembers } = useChannelActions();
    return useMutation({ mutationFn: (userIds) => addMembers(channelId, userIds) });
}

export function useRemoveChannelMember(channelId: string): Mutation<string> {
    const { removeMember } = useChannelActions();
    return useMutation({ mutationFn: (userId) => removeMember(channelId, userId) });
}

export function useLeaveChannel(channelId: string): Mutation<void> {
    const { userId } = useSession();
    const { removeMember } = useChannelActions();
    return useMutation({ mutationFn: () => removeMember(channelId, userId) });
}

export function useMuteChannel(channelId: string): Mutation<boolean> {
    const { muteChannel } = useChannelActions();
    return useMutation({ mutationFn: (isMuted) => muteChannel(channelId, isMuted) });
}

export function useMarkChannelRead(channelId: string): Mutation<void> {
    const { markRead } = useChannelActions();
    return useMutation({ mutationFn: () => markRead(channelId) });
}

export function useRefreshChannels(): Mutation<void> {
    return useMutation({ mutationFn: useSession().services.chat.catchUp.run });
}

function useChannelActions(): ChannelActions {
    return useSession().services.chat.channels;
}
