// The preview also uses this module, so it has no Node imports.
import type { DeviceCalendar, DeviceEventDetails, LocalCalendar } from "@kontor/client/platform";
import type { StoreApi } from "zustand/vanilla";

import { createStore } from "zustand/vanilla";

interface StoredEvent extends Omit<DeviceEventDetails, "end" | "start"> {
    id: string;
    start: string;
    end: string;
}

interface CalendarState {
    /** The answer to a permission request. */
    isAllowed: boolean;
    /** Null while the calendar does not exist. */
    events: StoredEvent[] | null;
    lastId: number;
}

export interface FakeDeviceCalendar extends DeviceCalendar {
    store: StoreApi<CalendarState>;
}

export const INITIAL_CALENDAR_STATE: CalendarState = { isAllowed: true, events: null, lastId: 0 };

export function createFakeDeviceCalendar(
    store: StoreApi<CalendarState> = createStore(() => INITIAL_CALENDAR_STATE),
): FakeDeviceCalendar {
    function getEvents(): StoredEvent[] {
        return store.getState().events ?? [];
    }

    function writeEvent(id: string, details: DeviceEventDetails | null): Promise<void> {
        const events = getEvents().filter((event) => event.id !== id);
        if (details) {
            events.push({
                ...details,
                id,
                start: details.start.toJSON(),
                end: details.end.toJSON(),
            });
        }
        store.setState({
            events: events.sort((left, right) => left.start.localeCompare(right.start)),
        });
        return Promise.resolve();
    }

    const calendar: LocalCalendar = {
        listEvents: (from, to) =>
            Promise.resolve(
                getEvents()
                    .filter(({ end, start }) => new Date(end) > from && new Date(start) < to)
                    .map(({ id, title }) => ({
                        id,
                        title,
                        update: (details: DeviceEventDetails) => writeEvent(id, details),
                        delete: () => writeEvent(id, null),
                    })),
            ),
        async createEvent(details) {
            const lastId = store.getState().lastId + 1;
            store.setState({ lastId });
            await writeEvent(String(lastId), details);
            return String(lastId);
        },
    };

    return {
        store,
        hasPermission: () => Promise.resolve(store.getState().isAllowed),
        requestPermission: () => Promise.resolve(store.getState().isAllowed),
        open() {
            store.setState({ events: getEvents() });
            return Promise.resolve(calendar);
        },
        remove() {
            store.setState({ events: null });
            return Promise.resolve();
        },
    };
}
