import type { LocalMedia } from "@kontor/client/calls";

import type { CallTarget } from "./active-call-context";

import { openCallSession } from "@kontor/client/calls";
import { createStore } from "zustand";

import { usePlatform } from "../../../platform";
import { useActiveCall } from "./active-call-context";

/** Returns a function that connects with a room token and makes that call the active one. */
export function useOpenCall(): (
    target: CallTarget,
    localMedia: LocalMedia,
    roomToken: string,
) => void {
    const platform = usePlatform();
    const { setCall, setIsRoomVisible } = useActiveCall();
    return (target, localMedia, roomToken) => {
        const { serverUrl } = target;
        // `localMedia` can come from the previous call, whose audience the screen was meant for.
        void localMedia.setScreenOn(false);
        const session = openCallSession({ localMedia, platform, roomToken, serverUrl });
        setCall({ ...target, session, speakerStore: createStore(() => true) });
        // The caller opens the room next. Without this, the bar would show for one frame.
        setIsRoomVisible(true);
    };
}
