import type { AppPlatform } from "./app-platform";

import { createContext } from "react";

import { useRequiredContext } from "../use-required-context";

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
    return useRequiredContext(PlatformContext, "PlatformContext");
}
