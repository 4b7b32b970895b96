import {
    getItemId,
    loadDetails,
    type NotificationPayload,
    subscribeToNotifications,
} from "@kontor/client/notifications";
import { combineSubscriptions, runInBackground } from "@kontor/client/platform";
import { useClient, useSession } from "@kontor/client/session";
import { useEffect, useEffectEvent } from "react";

import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { getFocusedItemId, useRootNavigation } from "./item-routes";
import { useBackgroundDelivery } from "./use-delivery";
import { useNotificationText } from "./use-notification-text";

/** Displays each notification that arrives, and dismisses it when its item is opened or read. */
export function useIncomingNotifications(): void {
    const platform = usePlatform();
    const client = useClient();
    const session = useSession();
    const navigation = useRootNavigation();
    const delivery = useBackgroundDelivery();
    const formatText = useNotificationText();
    const { disabledNotificationKinds } = usePreferences();

    function isSuppressed({ channelId, kind, parentId }: NotificationPayload): boolean {
        if (disabledNotificationKinds.includes(kind)) return true;
        // The operating system displays the push.
        if (!platform.lifecycle.isForeground()) return delivery === "push";
        // `IncomingCall` covers the app.
        if (kind === "call") return true;
        const focusedId = getFocusedItemId(navigation);
        return focusedId !== undefined && [channelId, parentId].includes(focusedId);
    }

    const displayNotification = useEffectEvent(async (payload: NotificationPayload) => {
        if (isSuppressed(payload)) return;
        const details = await loadDetails(session, payload);
        if (!details || client.store.getState().status !== "signed-in") return;
        await platform.notifier.display({
            ...formatText(payload.kind, details),
            id: getItemId(payload),
            payload,
        });
    });

    useEffect(() => {
        function dismissItem(itemId: string): void {
            runInBackground(
                platform,
                "Dismissing a notification",
                platform.notifier.dismiss(itemId),
            );
        }

        function dismissFocusedItem(): void {
            const itemId = getFocusedItemId(navigation);
            if (itemId && platform.lifecycle.isForeground()) dismissItem(itemId);
        }

        return combineSubscriptions([
            subscribeToNotifications(session, (payload) =>
                runInBackground(
                    platform,
                    "Displaying a notification",
                    displayNotification(payload),
                ),
            ),
            navigation.addListener("state", dismissFocusedItem),
            platform.lifecycle.subscribe(dismissFocusedItem),
            session.realtime.on("channel:read", ({ channelId }) => dismissItem(channelId)),
        ]);
    }, [navigation, platform, session]);
}
