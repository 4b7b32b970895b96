import type { Preferences, PreferencesStore } from "./preferences-store";

import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "../use-required-context";

export const PreferencesContext = createContext<null | PreferencesStore>(null);

interface PreferenceControls extends Preferences {
    setPreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferenceControls {
    const store = useRequiredContext(PreferencesContext, "PreferencesProvider");
    return { ...useStore(store), setPreferences: (changes) => store.setState(changes) };
}
