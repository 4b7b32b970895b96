import type {
    NavigationAction,
    NavigationContainerRef,
    ParamListBase,
} from "@react-navigation/native";

import { getActionFromState, getStateFromPath } from "@react-navigation/native";
import { type RefObject, useRef } from "react";

import { rootStack } from "./root-stack";

interface DeferredLink {
    /** Opens the deferred link if its screen is now available. */
    replayLink: () => void;
    /** Like `getStateFromPath`, but defers a link to a screen that is not available. */
    resolvePath: typeof getStateFromPath;
}

/** Holds a deep link until the sign-in or sign-out that its screen requires. */
export function useDeferredLink(
    navigationRef: RefObject<NavigationContainerRef<ParamListBase> | null>,
    isSignedIn: boolean,
): DeferredLink {
    const linkRef = useRef<{ action?: NavigationAction; routeName: string }>(null);
    const { SignedIn, SignedOut } = rootStack.config.groups;
    const availableScreens = (isSignedIn ? SignedIn : SignedOut).screens;

    return {
        replayLink() {
            const link = linkRef.current;
            const navigation = navigationRef.current;
            if (link?.action && navigation?.getRootState()?.routeNames.includes(link.routeName)) {
                linkRef.current = null;
                navigation.dispatch(link.action);
            }
        },
        resolvePath(path, config) {
            const state = getStateFromPath(path, config);
            const routeName = state?.routes.at(-1)?.name ?? "";
            if (!state || routeName in availableScreens) return state;

            linkRef.current = { action: getActionFromState(state, config), routeName };
            return routeName === "AcceptInvitation"
                ? { routes: [{ name: "Tabs" }, { name: "SignOutRequired" }] }
                : undefined;
        },
    };
}
