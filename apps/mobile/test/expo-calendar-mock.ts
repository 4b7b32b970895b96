// Replaces expo-calendar. It follows the native sources of version 57.
import { Platform } from "react-native";

interface MockEvent {
    id: string;
    update: (details: object) => Promise<unknown>;
    delete: () => Promise<unknown>;
}

interface MockCalendar {
    id: string;
    events: Set<MockEvent>;
    isVisible?: boolean;
}

export const calendars = new Set<MockCalendar>();

export const expoCalendarMock = {
    CalendarAccessLevel: { OWNER: "owner" },
    EntityTypes: { EVENT: "event" },
    SourceType: { LOCAL: "local" },
    createCalendar: (details: object) => Promise.resolve(addCalendar(details)),
    getCalendarPermissions: () => Promise.resolve({ granted: true }),
    getCalendars: jest.fn(() => Promise.resolve([...calendars])),
    getSourcesSync: jest.fn(() => {
        if (Platform.OS !== "ios") throw new Error("getSourcesSync is not available on Android");
        return [
            { id: "icloud", type: "caldav" },
            { id: "on-device", type: "local" },
        ];
    }),
    requestCalendarPermissions: jest.fn(() => Promise.resolve({ granted: true })),
};

function addCalendar(calendarDetails: object): MockCalendar {
    const events = new Set<MockEvent>();
    const calendar = {
        ...calendarDetails,
        id: String(calendars.size),
        events,
        createEvent(details: object) {
            const event: MockEvent = {
                ...details,
                id: String(events.size),
                update: (changes) => Promise.resolve(Object.assign(event, changes)),
                delete: () => Promise.resolve(events.delete(event)),
            };
            events.add(event);
            return Promise.resolve(event);
        },
        delete: (): Promise<unknown> => Promise.resolve(calendars.delete(calendar)),
        listEvents: () => Promise.resolve([...events]),
    };
    calendars.add(calendar);
    return calendar;
}

export function listNativeEvents(): object[] {
    return [...calendars].flatMap(({ events }) => [...events]);
}
