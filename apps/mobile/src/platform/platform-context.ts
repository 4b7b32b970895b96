import { createContext } from "react";

import { useRequiredContext } from "../use-required-context";
import type { AppPlatform } from "./app-platform";

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
    return useRequiredContext(PlatformContext, "PlatformContext");
}
