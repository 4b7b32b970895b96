import type { DriveSort } from "@kontor/client/drive";
import type { NotificationPayload } from "@kontor/client/notifications";
import type { Platform } from "@kontor/client/platform";

import type { Language } from "../i18n";
import type { ColorScheme } from "../theme";

import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface Preferences {
    disabledNotificationKinds: NotificationPayload["kind"][];
    driveSort: DriveSort;
    isAppLockEnabled: boolean;
    isNotificationPromptAnswered: boolean;
    language: "system" | Language;
    showsNotificationDetails: boolean;
    /** Whether Android keeps the socket open in the background. */
    staysConnected: boolean;
    theme: "system" | ColorScheme;
}

interface PreferencesState extends Preferences {
    isLoaded: boolean;
}

export type PreferencesStore = StoreApi<PreferencesState>;

const DEFAULT_PREFERENCES: Preferences = {
    disabledNotificationKinds: [],
    driveSort: "nameAscending",
    isAppLockEnabled: false,
    isNotificationPromptAnswered: false,
    language: "system",
    showsNotificationDetails: true,
    staysConnected: true,
    theme: "dark",
};

export function createPreferencesStore({
    logger,
    preferences,
}: Pick<Platform, "logger" | "preferences">): PreferencesStore {
    const store: PreferencesStore = createStore<PreferencesState>()(
        persist((): PreferencesState => ({ ...DEFAULT_PREFERENCES, isLoaded: false }), {
            name: "appearance",
            onRehydrateStorage: () => (_state, error) => {
                if (error) {
                    logger.warn("Stored preferences are unreadable; using the defaults", error);
                }
                store.setState({ isLoaded: true });
            },
            partialize: (state) => ({ ...state, isLoaded: false }),
            storage: createJSONStorage(() => preferences),
        }),
    );
    return store;
}
