import { createFakePlatform } from "@kontor/testing/fake-platform";
import { Platform } from "react-native";

import { calendars, expoCalendarMock, listNativeEvents } from "../../test/expo-calendar-mock";
import { createDeviceCalendar } from "./device-calendar";

jest.mock(
    "expo-calendar",
    () =>
        jest.requireActual<{ expoCalendarMock: object }>("../../test/expo-calendar-mock")
            .expoCalendarMock,
);

function createAdapter() {
    return createDeviceCalendar(createFakePlatform().secureStorage);
}

afterEach(() => calendars.clear());

it("creates one calendar, in the local account", async () => {
    const adapter = createAdapter();

    await adapter.open();
    await adapter.open();

    const account = Platform.select<object>({
        android: { source: { isLocalAccount: true } },
        ios: { sourceId: "on-device" },
    });
    expect([...calendars]).toMatchObject([{ ...account, title: "Kontor" }]);
});

it("removes its own calendar and no other of the same title", async () => {
    const otherCalendar = await expoCalendarMock.createCalendar({ title: "Kontor" });
    const adapter = createAdapter();
    await adapter.open();

    await adapter.remove();

    expect([...calendars]).toEqual([otherCalendar]);
});

it("does not open a hidden calendar", async () => {
    const adapter = createAdapter();
    await adapter.open();

    for (const calendar of calendars) calendar.isVisible = false;

    expect(await adapter.open()).toBeNull();
});

it("leaves no calendar behind that the system does not list", async () => {
    expoCalendarMock.getCalendars.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

    expect(await createAdapter().open()).toBeNull();
    expect(calendars.size).toBe(0);
});

it("writes an all-day event in the platform's form", async () => {
    const calendar = await createAdapter().open();
    const [start, end] = [new Date(2030, 0, 7), new Date(2030, 0, 8)];

    await calendar?.createEvent({
        end,
        isAllDay: true,
        location: "",
        notes: "",
        start,
        title: "Audit",
    });

    const dates = Platform.select<object>({
        android: {
            endDate: new Date("2030-01-08"),
            startDate: new Date("2030-01-07"),
            timeZone: "UTC",
        },
        ios: { endDate: new Date(2030, 0, 7, 23, 59, 59), startDate: start },
    });
    expect(listNativeEvents()).toMatchObject([{ ...dates, allDay: true }]);
});
