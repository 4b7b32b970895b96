import { createTestOrg } from "@kontor/testing/test-org";
import { screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";

import { expoCalendarMock, listNativeEvents } from "../../../test/expo-calendar-mock";
import { fillField, pressButton, pressControl } from "../../../test/interactions";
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

/** Opens the form on the real expo-calendar adapter, and switches sync on. */
async function openFormWithSync() {
    const { platform } = await renderApp(await (await createTestOrg()).createMember());
    Object.assign(platform.deviceCalendar, createDeviceCalendar(platform.secureStorage));
    platform.dateTimePicker = { kind: "dialog", open: ({ onChange }) => onChange(START.toDate()) };
    await pressControl("tab", "Calendar");
    await pressButton("New event");
    await pressControl("switch", /Sync to device calendar/);
}

it("writes an event for tomorrow at 10:00 to the device calendar", async () => {
    await openFormWithSync();

    await fillField("Title", EVENT.title);
    await pressButton(/^Start date/);
    await pressButton("Save");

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
    await pressButton(/Ward round/);

    await pressButton("Edit");
    await pressButton("Only this event");
    await fillField("Title", "Audit");
    await pressButton("Save");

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
    await pressButton(/Ward round/);
    await pressButton("Edit");
    await fillField("Notes", "Two discharges");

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
    await pressButton(/Ward round/);
    await pressButton("Edit");
    await pressButton("The whole series");
    await pressButton(/Repeat/);
    await pressControl("radio", /Every month/);

    await pressButton("Save");

    expect(await screen.findByText("Change the series’ dates?")).toBeOnTheScreen();
});

it("copies the invite link when a meeting's call is started", async () => {
    const member = await (await createTestOrg()).createMember();
    await (await signInOtherDevice(member)).session.api.createEvent({ ...EVENT, hasCall: true });
    const { platform } = await renderApp(member);
    await pressControl("tab", "Calendar");
    await pressControl("radio", "Agenda");
    await pressButton(/Ward round/);

    await pressButton("Start call");

    await screen.findByText("Invite link copied");
    expect(platform.clipboard.writeText).toHaveBeenCalledWith(expect.stringContaining("/call#"));
});
