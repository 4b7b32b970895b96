import { NOTIFICATION_KINDS } from "@kontor/client/notifications";
import { runInBackground } from "@kontor/client/platform";
import { useSessionState } from "@kontor/client/session";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { type NotificationPermission, usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { PermissionContext } from "./permission-context";
import { useBackgroundConnection } from "./use-delivery";
import { useIncomingNotifications } from "./use-incoming-notifications";
import { useReminders } from "./use-reminders";
import { useTapRouting } from "./use-tap-routing";

/** Provides the permission, and displays notifications while a member is signed in. */
export function NotificationProvider({ children }: { children: ReactNode }): ReactNode {
    const platform = usePlatform();
    const { setPreferences } = usePreferences();
    const isSignedIn = useSessionState().status === "signed-in";
    const [permission, setPermission] = useState<NotificationPermission>();

    // The member can change the permission in the system settings.
    useEffect(() => {
        const refreshPermission = () =>
            runInBackground(
                platform,
                "Reading the notification permission",
                platform.notifier.getPermission().then(setPermission),
            );
        refreshPermission();
        return platform.lifecycle.subscribe(refreshPermission);
    }, [platform]);

    useEffect(() => {
        if (!isSignedIn)
            runInBackground(platform, "Clearing notifications", platform.notifier.clear());
    }, [isSignedIn, platform]);

    async function requestPermission(): Promise<void> {
        await platform.notifier.requestPermission();
        setPermission(await platform.notifier.getPermission());
        setPreferences({ isNotificationPromptAnswered: true });
    }

    return (
        <PermissionContext value={{ permission, requestPermission }}>
            {children}
            {/* The permission loads asynchronously, so this mounts after the navigator. */}
            {isSignedIn && permission === "granted" && <SessionNotifications />}
        </PermissionContext>
    );
}

function SessionNotifications(): null {
    const { t } = useTranslation("notifications");
    const platform = usePlatform();
    useEffect(() => {
        const channels = NOTIFICATION_KINDS.map((kind) => ({ kind, name: t(`kind.${kind}`) }));
        runInBackground(
            platform,
            "Creating notification channels",
            platform.notifier.setChannels(channels),
        );
    }, [platform, t]);
    useBackgroundConnection();
    useIncomingNotifications();
    useReminders();
    useTapRouting();
    return null;
}
