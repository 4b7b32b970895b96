import type { StoreApi } from "zustand/vanilla";

import type { SessionContext } from "../../session";
import type { Occurrence } from "../occurrences";

import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { reconcileEvents } from "./reconcile-events";

const ALL_EVENTS = "all";

export type DeviceSyncFailure = "denied" | "unavailable";

interface DeviceSyncState {
    /** By event id. `ALL_EVENTS` applies to the events without an entry. */
    settings: ReadonlyMap<string, boolean>;
    /** Why the last synchronisation failed. */
    failure: DeviceSyncFailure | null;
}

export interface DeviceSync {
    store: StoreApi<DeviceSyncState>;
    /** Asks for the calendar permission. Call it before enabling anything. */
    requestAccess: () => Promise<boolean>;
    /** Also resets the setting of every single event. */
    setDefaultSync: (isEnabled: boolean) => Promise<void>;
    setEventSync: (eventId: string, isEnabled: boolean) => Promise<void>;
    loadSettings: () => Promise<void>;
    /** Never rejects: a failure is stored in `failure`. */
    syncEvents: () => Promise<void>;
    waitUntilIdle: () => Promise<void>;
}

/** Without `eventId`, tells the default for all events. */
export function isSyncEnabled({ settings }: DeviceSyncState, eventId = ALL_EVENTS): boolean {
    return settings.get(eventId) ?? settings.get(ALL_EVENTS) ?? false;
}

export function createDeviceSync(
    { database, platform: { deviceCalendar, logger } }: SessionContext,
    getOccurrences: () => Occurrence[] | null,
): DeviceSync {
    const store = createStore<DeviceSyncState>(() => ({ settings: new Map(), failure: null }));
    const mutex = new Mutex();

    async function loadSettings(): Promise<void> {
        const rows = await database.selectFrom("deviceSyncSettings").selectAll().execute();
        store.setState({ settings: new Map(rows.map((row) => [row.scope, row.isEnabled === 1])) });
    }

    function isInUse(): boolean {
        return [...store.getState().settings.values()].includes(true);
    }

    async function saveSetting(scope: string, isEnabled: boolean): Promise<void> {
        const wasInUse = isInUse();
        if (scope === ALL_EVENTS) await database.deleteFrom("deviceSyncSettings").execute();
        const row = { isEnabled: Number(isEnabled), scope };
        await database.replaceInto("deviceSyncSettings").values(row).execute();
        await loadSettings();
        // When sync starts, this removes a calendar that an earlier installation left behind.
        if (wasInUse !== isInUse()) await removeCalendar();
    }

    async function removeCalendar(): Promise<void> {
        if (!(await deviceCalendar.hasPermission())) return;
        await deviceCalendar.remove();
        await database.deleteFrom("deviceEvents").execute();
    }

    async function changeSetting(scope: string, isEnabled: boolean): Promise<void> {
        await mutex.runExclusive(() => saveSetting(scope, isEnabled));
        store.setState({ failure: null });
        void syncEvents();
    }

    async function writeEvents(): Promise<void> {
        // The calendar still exists if the permission was missing when sync ended.
        if (!isInUse()) return removeCalendar();
        const occurrences = getOccurrences();
        if (occurrences === null) return;
        if (!(await deviceCalendar.hasPermission())) {
            await saveSetting(ALL_EVENTS, false);
            store.setState({ failure: "denied" });
            return;
        }
        const calendar = await deviceCalendar.open();
        const syncedOccurrences = occurrences.filter(
            ({ event, response }) => response !== "no" && isSyncEnabled(store.getState(), event.id),
        );
        if (calendar) await reconcileEvents(database, calendar, syncedOccurrences);
        store.setState({ failure: calendar ? null : "unavailable" });
    }

    async function syncEvents(): Promise<void> {
        try {
            await mutex.runExclusive(writeEvents);
        } catch (error) {
            logger.warn("Writing to the device calendar failed", error);
            store.setState({ failure: "unavailable" });
        }
    }

    return {
        store,
        loadSettings,
        syncEvents,
        async requestAccess() {
            const isGranted = await deviceCalendar.requestPermission();
            if (isGranted) store.setState({ failure: null });
            return isGranted;
        },
        setDefaultSync: (isEnabled) => changeSetting(ALL_EVENTS, isEnabled),
        setEventSync: changeSetting,
        waitUntilIdle: () => mutex.waitForUnlock(),
    };
}
