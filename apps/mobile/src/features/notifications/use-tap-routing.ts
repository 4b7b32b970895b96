import { getItemId, parsePayload } from "@kontor/client/notifications";
import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useOpenMoreScreen } from "../../components";
import { usePlatform } from "../../platform";
import { getFocusedItemId, getItemRoute, useRootNavigation } from "./item-routes";

/** Opens the item of a tapped notification. Call it only after the navigator has mounted. */
export function useTapRouting(): void {
    const { notifier } = usePlatform();
    const navigation = useRootNavigation();
    const openMoreScreen = useOpenMoreScreen();

    const openItem = useEffectEvent((data: unknown) => {
        const payload = parsePayload(data);
        if (!payload || getItemId(payload) === getFocusedItemId(navigation)) return;
        const route = getItemRoute(payload);
        // A push keeps the current screen, with any unsaved input, below the item.
        if (route) navigation.dispatch(StackActions.push(route.name, route.params));
        else if (payload.kind === "byok_alert") openMoreScreen({ screen: "Admin" });
    });

    useEffect(() => notifier.onTap((data) => openItem(data)), [notifier]);
}
