import type { DeviceSync, DeviceSyncFailure } from "./device-sync";

import { useStore } from "zustand";

import { useSession } from "../../session";
import { isSyncEnabled } from "./device-sync";

/** Without `eventId`, `isEnabled` is the default for all events. */
export function useDeviceSync(
    eventId?: string,
): DeviceSync & { failure: DeviceSyncFailure | null; isEnabled: boolean } {
    const { deviceSync } = useSession().services.calendar;
    const state = useStore(deviceSync.store);
    return { ...deviceSync, failure: state.failure, isEnabled: isSyncEnabled(state, eventId) };
}
