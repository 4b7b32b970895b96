import type { UseMutationResult } from "@tanstack/react-query";

import type { Api, InvitationBatch, InviteMembersBody, MemberRole, ResetCode } from "../api";

import { useMutation } from "@tanstack/react-query";

import { useSession } from "../session";

export function useInviteMembers(): UseMutationResult<InvitationBatch, Error, InviteMembersBody> {
    return useDirectoryMutation((api, body) => api.inviteMembers(body));
}

export function useChangeMemberRole(userId: string): UseMutationResult<unknown, Error, MemberRole> {
    return useDirectoryMutation((api, role) => api.changeMemberRole(userId, { role }));
}

export function useDeactivateMember(): UseMutationResult<unknown, Error, string> {
    return useDirectoryMutation((api, userId) => api.deactivateMember(userId));
}

export function useReactivateMember(): UseMutationResult<unknown, Error, string> {
    return useDirectoryMutation((api, userId) => api.reactivateMember(userId));
}

export function useIssueResetCode(): UseMutationResult<ResetCode, Error, string> {
    const { api } = useSession();
    return useMutation({ mutationFn: async (userId) => (await api.issueResetCode(userId)).data });
}

/** Resolves once the local directory shows the change. */
function useDirectoryMutation<Result, Input>(
    sendRequest: (api: Api, input: Input) => Promise<{ data: Result }>,
): UseMutationResult<Result, Error, Input> {
    const { api, services } = useSession();
    return useMutation({
        mutationFn: async (input) => (await sendRequest(api, input)).data,
        onSuccess: () => services.members.syncMembers(),
    });
}
