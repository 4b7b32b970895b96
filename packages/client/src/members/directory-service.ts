import type { StoreApi } from "zustand/vanilla";

import type { Member } from "../api";
import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";
import type { SearchEntry } from "./member-search";

import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { getRetryDelayMs } from "../api";
import { combineSubscriptions } from "../platform";
import { listMembersQueryLimitMax } from "../schemas";
import { createSearchEntries } from "./member-search";
import { findLastChangedMember, loadMembers, resetMembers, saveMembers } from "./member-table";

interface DirectoryState {
    membersById: ReadonlyMap<string, Member>;
    searchEntries: readonly SearchEntry[];
    /** The error of the last synchronisation, or null. */
    syncError: unknown;
}

interface DirectoryService extends SessionService {
    store: StoreApi<DirectoryState>;
    getMember: (id: string) => Member | undefined;
    /** Fetches the members that changed. A failure sets `syncError` and is retried. */
    syncMembers: () => Promise<void>;
    /** Replaces the server's English name of erased members with a translation. */
    renameErasedMembers: (displayName: string) => Promise<void>;
}

declare module "../session/session-context" {
    interface Services {
        members: DirectoryService;
    }
}

/** Keeps the org's whole directory in the local database and in memory. */
export function createDirectoryService(context: SessionContext): DirectoryService {
    const { api, database, realtime } = context;
    const store = createStore<DirectoryState>(() => ({
        membersById: new Map(),
        searchEntries: [],
        syncError: null,
    }));
    const mutex = new Mutex();
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe | undefined;

    /** Unchanged members keep their identity, so that their rows do not render again. */
    function publishMembers(members: Member[]): void {
        if (members.length === 0) return;
        const membersById = new Map(store.getState().membersById);
        for (const member of members) membersById.set(member.id, member);
        store.setState({ membersById, searchEntries: createSearchEntries(membersById.values()) });
    }

    /** Resolves whether the server listed `lastMember`, whose change the request includes again. */
    async function fetchChangesFrom(lastMember: Member | undefined): Promise<boolean> {
        const afterVersion = Math.max((lastMember?.directoryVersion ?? 0) - 1, 0);
        const savedMembers: Member[] = [];
        let isListed = false;
        let cursor: string | undefined;
        try {
            do {
                const { data } = await api.listMembers({
                    afterVersion,
                    cursor,
                    limit: listMembersQueryLimitMax,
                });
                isListed ||= data.items.some(({ id }) => id === lastMember?.id);
                const members = data.items.filter(
                    ({ directoryVersion, id }) =>
                        id !== lastMember?.id || directoryVersion !== lastMember.directoryVersion,
                );
                await saveMembers(database, members);
                savedMembers.push(...members);
                cursor = data.nextCursor ?? undefined;
            } while (cursor !== undefined);
        } finally {
            // The next attempt resumes after the saved pages.
            publishMembers(savedMembers);
        }
        return isListed;
    }

    async function fetchChanges(): Promise<void> {
        const lastMember = await findLastChangedMember(database);
        if ((await fetchChangesFrom(lastMember)) || !lastMember) return;
        // A restore of the server has lost that change, and its versions are given out again.
        await resetMembers(database);
        await fetchChangesFrom(undefined);
        publishMembers(await loadMembers(database));
    }

    async function syncMembers(): Promise<void> {
        try {
            await mutex.runExclusive(fetchChanges);
            failureCount = 0;
            store.setState({ syncError: null });
        } catch (syncError) {
            failureCount += 1;
            store.setState({ syncError });
            clearTimeout(retryTimer);
            // Without a connection, the next `onConnect` is the retry.
            if (unsubscribe && realtime.store.getState() === "connected") {
                retryTimer = setTimeout(() => void syncMembers(), getRetryDelayMs(failureCount));
            }
        }
    }

    return {
        store,
        getMember: (id) => store.getState().membersById.get(id),
        syncMembers,
        renameErasedMembers: (displayName) =>
            mutex.runExclusive(async () => {
                const members = [...store.getState().membersById.values()]
                    .filter(
                        (member) =>
                            member.status === "erased" && member.displayName !== displayName,
                    )
                    .map((member) => ({ ...member, displayName }));
                await saveMembers(database, members);
                publishMembers(members);
            }),
        async start() {
            publishMembers(await loadMembers(database));
            unsubscribe = combineSubscriptions([
                realtime.onConnect(() => void syncMembers()),
                realtime.on("resource:changed", ({ resource }) => {
                    if (resource === "members") void syncMembers();
                }),
            ]);
        },
        stop() {
            unsubscribe?.();
            unsubscribe = undefined;
            clearTimeout(retryTimer);
        },
    };
}
