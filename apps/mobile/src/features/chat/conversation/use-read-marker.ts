import type { ConversationState } from "@kontor/client/chat";

import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { usePlatform } from "../../../platform";

/** Marks `conversation` read whenever its newest message is on a screen that the member sees. */
export function useReadMarker(
    { isSettled, items, markRead }: Pick<ConversationState, "isSettled" | "items" | "markRead">,
    isAtEnd: boolean,
): void {
    const { lifecycle } = usePlatform();
    const isFocused = useIsFocused();
    const newestId = items.findLast(({ message }) => message.sendState === "sent")?.message.id;

    useEffect(() => {
        if (!isFocused || !isAtEnd || !isSettled) return undefined;
        if (lifecycle.isForeground()) markRead();
        return lifecycle.subscribe((isForeground) => {
            if (isForeground) markRead();
        });
    }, [isAtEnd, isFocused, isSettled, lifecycle, markRead, newestId]);
}
