import { useEffect, useState } from "react";

import { usePlatform } from "../../platform";

/** Android moves the app to the background for a picker, and for its own passcode prompt. */
const LOCK_TIMEOUT_MS = 60_000;

/** `hidden`: in the background, so that no content shows for a frame on return. */
type LockState = "hidden" | "locked" | "unlocked";

/** Starts locked only if `isEnabled` at launch: signing in and enabling the lock both authenticate. */
export function useLockState(isEnabled: boolean): { lockState: LockState; unlock: () => void } {
    const { lifecycle } = usePlatform();
    const [isLocked, setIsLocked] = useState(isEnabled);
    const [isHidden, setIsHidden] = useState(false);
    if (isLocked && !isEnabled) setIsLocked(false);

    useEffect(() => {
        let hiddenAt = Date.now();
        return lifecycle.subscribe((isForeground) => {
            // Negative if the device's clock was set back.
            const elapsedMs = Date.now() - hiddenAt;
            if (!isForeground) hiddenAt = Date.now();
            else if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS) setIsLocked(true);
            setIsHidden(!isForeground);
        });
    }, [lifecycle]);

    const visibility = isEnabled && isHidden ? "hidden" : "unlocked";
    return { lockState: isLocked ? "locked" : visibility, unlock: () => setIsLocked(false) };
}
