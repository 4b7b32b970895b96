import type { UseMutationResult } from "@tanstack/react-query";

import type { Account } from "../api";

import { useMutation } from "@tanstack/react-query";

import { ACCOUNT_KEY } from "../members";
import { useSession } from "../session";

export function useSetE2eDefault(): UseMutationResult<unknown, Error, boolean> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (e2eDefault) => api.setE2eDefault({ e2eDefault }),
        // The form of a new channel copies the cached default, and can open before the refetch ends.
        onSuccess(_response, e2eDefault) {
            queryClient.setQueryData<Account>(
                ACCOUNT_KEY,
                (account) => account && { ...account, org: { ...account.org, e2eDefault } },
            );
        },
    });
}
