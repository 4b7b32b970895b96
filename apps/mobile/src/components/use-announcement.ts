import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Sends each new `message` to the screen reader, because iOS has no live regions. */
export function useAnnouncement(message: null | string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
