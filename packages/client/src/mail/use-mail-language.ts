import type { SetMailLanguageBody } from "../api";

import { useQuery } from "@tanstack/react-query";

import { useSession } from "../session";

/** Tells the server in which language to write this member's invitations and replies to them. */
export function useMailLanguage(language: SetMailLanguageBody["language"]): void {
    const { api } = useSession();
    // As a query, the request waits for a connection and is retried.
    useQuery({
        queryKey: ["mail-language", language],
        async queryFn() {
            await api.setMailLanguage({ language });
            return language;
        },
        gcTime: 0,
        staleTime: Infinity,
    });
}
