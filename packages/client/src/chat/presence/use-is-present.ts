import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "../../session";

/** Whether `userId` has the app open. The member is watched while the component is mounted. */
export function useIsPresent(userId: string | null): boolean {
    const { presence } = useSession().services.chat;
    useEffect(
        () => (userId === null ? undefined : presence.watchMember(userId)),
        [presence, userId],
    );
    return useStore(presence.store, (state) => userId !== null && state[userId] === true);
}
