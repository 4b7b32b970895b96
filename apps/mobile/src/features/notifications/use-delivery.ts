import { NotificationKind } from "@kontor/client/api";
import { usePushRegistration } from "@kontor/client/notifications";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";

/** How notifications reach this device while the app is in the background. */
export function useBackgroundDelivery(): "none" | "push" | "socket" {
    const { foregroundService } = usePlatform();
    const { disabledNotificationKinds, staysConnected } = usePreferences();
    const kinds = Object.values(NotificationKind).filter(
        (kind) => !disabledNotificationKinds.includes(kind),
    );
    if (usePushRegistration(kinds)) return "push";
    return foregroundService.isAvailable && staysConnected ? "socket" : "none";
}

/** Keeps the socket open in the background, if notifications depend on it. */
export function useBackgroundConnection(): void {
    const { t } = useTranslation("notifications");
    const { foregroundService } = usePlatform();
    const isNeeded = useBackgroundDelivery() === "socket";
    useEffect(() => {
        if (!isNeeded) return undefined;
        return foregroundService.startActivity({
            text: t("service.text"),
            title: t("service.title"),
            types: ["remoteMessaging"],
        });
    }, [foregroundService, isNeeded, t]);
}
