import type { QueryKey, UseMutationResult } from "@tanstack/react-query";

import type { Api } from "../api";

import { useMutation } from "@tanstack/react-query";

import { useSession } from "../session";

/** A mutation whose response is the new data of the query with `queryKey`. */
export function useStateMutation<State, Input = void>(
    queryKey: QueryKey,
    sendRequest: (api: Api, input: Input) => Promise<{ data: State }>,
): UseMutationResult<State, Error, Input> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: async (input) => (await sendRequest(api, input)).data,
        onSuccess: (state) => queryClient.setQueryData(queryKey, state),
        // The input can hold a secret, which the mutation cache must not keep.
        gcTime: 0,
    });
}
