import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";
import type { DeviceSync } from "./device-sync/device-sync";
import type { Occurrence, OccurrenceData } from "./occurrences";

import { QueryObserver } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { combineSubscriptions } from "../platform";
import { createDeviceSync } from "./device-sync/device-sync";
import { createStoredQuery } from "./occurrence-queries";
import { toOccurrences } from "./occurrences";

interface CalendarService extends SessionService {
    /** The occurrences from last month to a year ahead, by start. Null until the first fetch. */
    occurrenceStore: StoreApi<Occurrence[] | null>;
    deviceSync: DeviceSync;
}

declare module "../session/session-context" {
    interface Services {
        calendar: CalendarService;
    }
}

/** Keeps the stored occurrences and the device calendar current, whichever screen is open. */
export function createCalendarService(context: SessionContext): CalendarService {
    const { api, platform, queryClient, userId } = context;
    const occurrenceStore = createStore<Occurrence[] | null>(() => null);
    const deviceSync = createDeviceSync(context, occurrenceStore.getState);
    let unsubscribe: Unsubscribe | undefined;

    function publishOccurrences({ data }: { data: OccurrenceData | undefined }): void {
        if (data) occurrenceStore.setState(toOccurrences(data, userId), true);
    }

    return {
        occurrenceStore,
        deviceSync,
        async start() {
            await deviceSync.loadSettings();
            const observer = new QueryObserver(queryClient, {
                ...createStoredQuery(api),
                notifyOnChangeProps: ["data"],
            });
            unsubscribe = combineSubscriptions([
                occurrenceStore.subscribe(() => void deviceSync.syncEvents()),
                observer.subscribe(publishOccurrences),
                platform.lifecycle.subscribe((isForeground) => {
                    if (isForeground) publishOccurrences(observer.getCurrentResult());
                }),
            ]);
            publishOccurrences(observer.getCurrentResult());
        },
        async stop() {
            unsubscribe?.();
            await deviceSync.waitUntilIdle();
        },
    };
}
