import type {
    DeviceCalendar,
    DeviceEventDetails,
    LocalCalendar,
    SecureStorage,
} from "@kontor/client/platform";
import type { ExpoCalendar } from "expo-calendar";

import { getDeviceTimeZone, toDay } from "@kontor/client/calendar";
import {
    CalendarAccessLevel,
    createCalendar,
    EntityTypes,
    getCalendarPermissions,
    getCalendars,
    getSourcesSync,
    requestCalendarPermissions,
    SourceType,
} from "expo-calendar";
import { Platform } from "react-native";

import { themeColors } from "../theme/tokens";

const CALENDAR_NAME = "Kontor";
const CALENDAR_ID_KEY = "device-calendar-id";

export function createDeviceCalendar(secureStorage: SecureStorage): DeviceCalendar {
    // Android reuses the id of a deleted calendar, so the account identifies ours there. On iOS the
    // id is in the keychain, which outlasts a reinstallation.
    async function findCalendar(): Promise<ExpoCalendar | undefined> {
        const storedId = await secureStorage.getItem(CALENDAR_ID_KEY);
        return (await getCalendars(EntityTypes.EVENT)).find(({ id, ownerAccount, source }) =>
            Platform.OS === "android"
                ? ownerAccount === CALENDAR_NAME && source.isLocalAccount
                : id === storedId,
        );
    }

    async function addCalendar(): Promise<ExpoCalendar> {
        const calendar = await createCalendar({
            color: themeColors.dark.accent,
            entityType: EntityTypes.EVENT,
            title: CALENDAR_NAME,
            ...getLocalAccountFields(),
        });
        await secureStorage.setItem(CALENDAR_ID_KEY, calendar.id);
        return calendar;
    }

    return {
        hasPermission: async () => (await getCalendarPermissions()).granted,
        requestPermission: async () => (await requestCalendarPermissions()).granted,
        async open() {
            const calendar = (await findCalendar()) ?? (await addCalendar());
            // iOS can omit a local calendar while iCloud is on, and each run would add another.
            if ((await findCalendar()) === undefined) {
                await calendar.delete();
                return null;
            }
            // Android lists no events of a hidden calendar, so each run would duplicate them.
            return calendar.isVisible === false ? null : toLocalCalendar(calendar);
        },
        async remove() {
            await (await findCalendar())?.delete();
            await secureStorage.removeItem(CALENDAR_ID_KEY);
        },
    };
}

function getLocalAccountFields() {
    if (Platform.OS === "android") {
        return {
            accessLevel: CalendarAccessLevel.OWNER,
            name: CALENDAR_NAME,
            ownerAccount: CALENDAR_NAME,
            source: { isLocalAccount: true, name: CALENDAR_NAME, type: SourceType.LOCAL },
        };
    }
    // Without a sourceId, expo-calendar takes the default account, which usually syncs to a cloud.
    const localType: string = SourceType.LOCAL;
    const sourceId = getSourcesSync().find(({ type }) => type === localType)?.id;
    if (sourceId === undefined) {
        throw new Error("The device has no calendar source of type local");
    }
    return { sourceId };
}

// `ExpoCalendarEvent.get` is avoided: on iOS it expects another kind of id than `event.id`.
function toLocalCalendar(calendar: ExpoCalendar): LocalCalendar {
    return {
        createEvent: async (details) => (await calendar.createEvent(toNativeEvent(details))).id,
        listEvents: async (from, to) =>
            (await calendar.listEvents(from, to)).map((event) => ({
                id: event.id,
                title: event.title,
                update: (details) => event.update(toNativeEvent(details)),
                delete: () => event.delete(),
            })),
    };
}

function toNativeEvent({ end, isAllDay, start, ...texts }: DeviceEventDetails) {
    const event = { ...texts, allDay: isAllDay, timeZone: getDeviceTimeZone() };
    if (!isAllDay) {
        return { ...event, startDate: start, endDate: end };
    }
    // Android stores all-day dates as UTC midnights. On iOS the end lies within the last day.
    return Platform.OS === "android"
        ? {
              ...event,
              startDate: new Date(toDay(start)),
              endDate: new Date(toDay(end)),
              timeZone: "UTC",
          }
        : { ...event, startDate: start, endDate: new Date(end.getTime() - 1000) };
}
