import type { NotificationPermission } from "../../platform";

import { createContext } from "react";

import { useRequiredContext } from "../../use-required-context";

interface PermissionState {
    /** Undefined until the operating system has answered. */
    permission: NotificationPermission | undefined;
    requestPermission: () => Promise<void>;
}

export const PermissionContext = createContext<null | PermissionState>(null);

export function usePermission(): PermissionState {
    return useRequiredContext(PermissionContext, "NotificationProvider");
}
