import { createTestOrg } from "@kontor/testing/test-org";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";

import { expoCalendarMock, listNativeEvents } from "../../../test/expo-calendar-mock";
import { renderApp, signInOtherDevice } from "../../../test/render-app";
import { createDeviceCalendar } from "../../platform/device-calendar";

jest.mock(
    "expo-calendar",
    () =>
        jest.requireActual<{ expoCalendarMock: object }>("../../../test/expo-calendar-mock")
            .expoCalendarMock,
);

const START = dayjs().add(1, "day").hour(10).startOf("hour");
const EVENT = { end: START.add(1, "hour").toJSON(), start: START.toJSON(), title: "Ward round" };

async function pressControl(role: string, name: RegExp | string) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

/** Opens the form on the real expo-calendar adapter, and switches sync on. */
async function openFormWithSync() {
    const { platform } = await renderApp(await (await createTestOrg()).createMember());
    Object.assign(platform.deviceCalendar, createDeviceCalendar(platform.secureStorage));
    platform.dateTimePicker = { kind: "dialog", open: ({ onChange }) => onChange(START.toDate()) };
    await pressControl("tab", "Calendar");
    await pressControl("button", "New event");
    await pressControl("switch", /Sync to device calendar/);
}

it("writes an event for tomorrow at 10:00 to the device calendar", async () => {
    await openFormWithSync();

    await userEvent.paste(screen.getByLabelText("Title"), EVENT.title);
    await pressControl("button", /^Start date/);
    await pressControl("button", "Save");

    const expectedEvent = {
        endDate: new Date(EVENT.end),
        startDate: START.toDate(),
        title: EVENT.title,
    };
    await waitFor(() => expect(listNativeEvents()).toMatchObject([expectedEvent]));
});

it("leaves sync off with a notice when the permission is denied", async () => {
    expoCalendarMock.requestCalendarPermissions.mockResolvedValueOnce({ granted: false });

    await openFormWithSync();

    expect(await screen.findByText(/has no access to your calendar/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /Sync to device calendar/ })).not.toBeChecked();
});

it("changes one occurrence of a series from the agenda", async () => {
    const member = await (await createTestOrg()).createMember();
    const { api } = (await signInOtherDevice(member)).session;
    const repeatUntil = START.add(2, "day").format("YYYY-MM-DD");
    const { data } = await api.createEvent({ ...EVENT, repeat: "weekly", repeatUntil });
    await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("radio", "Agenda");
    await pressControl("button", /Ward round/);

    await pressControl("button", "Edit");
    await pressControl("button", "Only this event");
    await userEvent.paste(await screen.findByLabelText("Title"), "Audit");
    await pressControl("button", "Save");

    await screen.findByRole("heading", { name: "Audit" });
    expect((await api.getEvent(data.event.id)).data).toMatchObject({
        event: { title: "Ward round" },
        occurrence: { title: "Audit" },
    });
});

it("keeps the typed text of an event that another device deletes", async () => {
    const member = await (await createTestOrg()).createMember();
    const { api } = (await signInOtherDevice(member)).session;
    const { data } = await api.createEvent(EVENT);
    await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("radio", "Agenda");
    await pressControl("button", /Ward round/);
    await pressControl("button", "Edit");
    await userEvent.paste(await screen.findByLabelText("Notes"), "Two discharges");

    await api.deleteEvent(data.event.id);

    await screen.findByText("Event not found", { includeHiddenElements: true });
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Two discharges");
});

it("asks before it changes the dates of a series", async () => {
    const member = await (await createTestOrg()).createMember();
    const { api } = (await signInOtherDevice(member)).session;
    const repeatUntil = START.add(2, "day").format("YYYY-MM-DD");
    await api.createEvent({ ...EVENT, repeat: "weekly", repeatUntil });
    await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("radio", "Agenda");
    await pressControl("button", /Ward round/);
    await pressControl("button", "Edit");
    await pressControl("button", "The whole series");
    await pressControl("button", /Repeat/);
    await pressControl("radio", /Every month/);

    await pressControl("button", "Save");

    expect(await screen.findByText("Change the series’ dates?")).toBeOnTheScreen();
});

it("copies the invite link when a meeting's call is started", async () => {
    const member = await (await createTestOrg()).createMember();
    await (await signInOtherDevice(member)).session.api.createEvent({ ...EVENT, hasCall: true });
    const { platform } = await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("radio", "Agenda");
    await pressControl("button", /Ward round/);

    await pressControl("button", "Start call");

    await screen.findByText("Invite link copied");
    expect(platform.clipboard.writeText).toHaveBeenCalledWith(expect.stringContaining("/call#"));
});
