import type { Member, MemberStatus } from "../api";

import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { ApiError } from "../api";
import { useIsOnline, useSession } from "../session";
import { searchMembers } from "./member-search";

interface DirectorySync {
    error: unknown;
    /** False until this device has received the directory once. */
    isLoaded: boolean;
    refetch: () => Promise<void>;
}

/** A map lookup that renders again only when this member changes. */
export function useMember(id: string | null | undefined): Member | undefined {
    const { store } = useSession().services.members;
    return useStore(store, ({ membersById }) => (id ? membersById.get(id) : undefined));
}

export function useMembersById(): ReadonlyMap<string, Member> {
    return useStore(useSession().services.members.store, (state) => state.membersById);
}

/** The members with `status` that match `text`, sorted by name. */
export function useMemberSearch(text: string, status: MemberStatus | "all" = "active"): Member[] {
    const entries = useStore(useSession().services.members.store, (state) => state.searchEntries);
    return useMemo(
        () =>
            searchMembers(entries, text).filter(
                (member) => status === "all" || member.status === status,
            ),
        [entries, status, text],
    );
}

export function useDirectorySync(): DirectorySync {
    const { store, syncMembers } = useSession().services.members;
    const isLoaded = useStore(store, (state) => state.membersById.size > 0);
    const syncError = useStore(store, (state) => state.syncError);
    const error = useIsOnline() ? syncError : new ApiError("network_error");
    return { error, isLoaded, refetch: syncMembers };
}

/** Shows erased members as `displayName` on every screen. */
export function useErasedMemberName(displayName: string): void {
    const { platform, services } = useSession();
    const membersById = useMembersById();
    useEffect(() => {
        services.members.renameErasedMembers(displayName).catch((error: unknown) => {
            platform.logger.warn("Renaming erased members failed", error);
        });
    }, [displayName, membersById, platform, services]);
}
