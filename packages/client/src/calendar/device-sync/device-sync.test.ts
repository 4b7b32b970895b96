import type { TestClient } from "@kontor/testing/test-client";

import { createTestOrg } from "@kontor/testing/test-org";
import dayjs from "dayjs";
import { assert, expect, it } from "vitest";

import { signInDevice } from "../../../test/clients";
import { toDay } from "../days";
import {
    createEvent,
    createEventId,
    deleteEvent,
    respondToEvent,
    updateEvent,
} from "../event-actions";
import { getNewEventValues } from "../event-form";
import { reconcileEvents } from "./reconcile-events";

const START = dayjs().add(1, "day").hour(10).startOf("hour");

function getDeviceEvents(device: TestClient) {
    return device.platform.deviceCalendar.store.getState().events;
}

function pollTitles(device: TestClient) {
    return expect.poll(() => getDeviceEvents(device)?.map(({ title }) => title));
}

function getDeviceSync(device: TestClient) {
    return device.session.services.calendar.deviceSync;
}

/** `anna` has invited `marek`, whose device calendar has the event. */
async function createSyncedEvent() {
    const org = await createTestOrg();
    const anna = await signInDevice(await org.createMember());
    const marek = await signInDevice(await org.createMember());
    const eventId = createEventId();
    const attendeeIds = [marek.session.userId];
    const values = { ...getNewEventValues(START.toDate()), attendeeIds, title: "Ward round" };
    await getDeviceSync(marek).setDefaultSync(true);
    await createEvent(anna.session, eventId, values);
    await pollTitles(marek).toEqual(["Ward round"]);
    await getDeviceSync(marek).waitUntilIdle();
    return { anna, eventId, marek, values };
}

it("updates the same device event after a move that was made while offline", async () => {
    const { anna, eventId, marek, values } = await createSyncedEvent();
    const id = getDeviceEvents(marek)?.[0]?.id;
    const start = START.hour(8).toDate();
    marek.setOnline(false);
    await updateEvent(anna.session, { eventId }, { ...values, start });

    marek.setOnline(true);

    await expect.poll(() => getDeviceEvents(marek)).toMatchObject([{ id, start: start.toJSON() }]);
});

it("removes a deleted event and keeps one that the member wrote", async () => {
    const { anna, eventId, marek, values } = await createSyncedEvent();
    await (
        await marek.platform.deviceCalendar.open()
    )?.createEvent({ ...values, title: "Dentist" });

    await deleteEvent(anna.session, { eventId });

    await pollTitles(marek).toEqual(["Dentist"]);
});

it("removes a declined event", async () => {
    const { eventId, marek } = await createSyncedEvent();

    await respondToEvent(marek.session, eventId, "no");

    await pollTitles(marek).toEqual([]);
});

it("writes each occurrence of a series with its own changes", async () => {
    const { anna, eventId, marek, values } = await createSyncedEvent();
    const repeatUntil = toDay(START.add(1, "day"));
    await updateEvent(anna.session, { eventId }, { ...values, repeat: "daily", repeatUntil });

    await updateEvent(
        anna.session,
        { eventId, recurrenceId: START.toJSON() },
        { ...values, title: "Audit" },
    );

    await pollTitles(marek).toEqual(["Audit", "Ward round"]);
});

it("writes only the chosen event while the default is off", async () => {
    const { anna, values } = await createSyncedEvent();

    await createEvent(anna.session, createEventId(), {
        ...values,
        syncToDevice: true,
        title: "Audit",
    });

    await pollTitles(anna).toEqual(["Audit"]);
});

it("does not duplicate an event whose id was not stored before a restart", async () => {
    const { marek } = await createSyncedEvent();
    await marek.session.database.updateTable("deviceEvents").set({ deviceEventId: null }).execute();

    await marek.restart();
    await getDeviceSync(marek).syncEvents();

    expect(getDeviceEvents(marek)).toHaveLength(1);
});

it("keeps the member's event of the same title after a failed write", async () => {
    const { anna, marek, values } = await createSyncedEvent();
    const occurrences = marek.session.services.calendar.occurrenceStore.getState();
    const calendar = await anna.platform.deviceCalendar.open();
    assert(calendar && occurrences);
    anna.setOnline(false);
    await getDeviceSync(anna).waitUntilIdle();
    const id = await calendar.createEvent(values);
    const failingCalendar = { ...calendar, createEvent: () => Promise.reject(new Error("Full")) };
    await expect(
        reconcileEvents(anna.session.database, failingCalendar, occurrences),
    ).rejects.toThrow("Full");

    await reconcileEvents(anna.session.database, calendar, []);

    expect(getDeviceEvents(anna)).toMatchObject([{ id }]);
});

it("has the occurrences after a restart without a network", async () => {
    const { marek } = await createSyncedEvent();
    marek.setOnline(false);

    await marek.restart();

    const { occurrenceStore } = marek.session.services.calendar;
    expect(occurrenceStore.getState()).toMatchObject([
        { start: START.toDate(), title: "Ward round" },
    ]);
});

it("switches off when the permission is withdrawn", async () => {
    const { marek } = await createSyncedEvent();
    marek.platform.deviceCalendar.store.setState({ isAllowed: false });

    await getDeviceSync(marek).syncEvents();

    expect(getDeviceSync(marek).store.getState()).toEqual({
        failure: "denied",
        settings: new Map([["all", false]]),
    });
});

it.each([
    ["sign-out", (device: TestClient) => device.client.signOut()],
    ["switching sync off", (device: TestClient) => getDeviceSync(device).setDefaultSync(false)],
])("removes the calendar on %s", async (_description, runAction) => {
    const { marek } = await createSyncedEvent();

    await runAction(marek);

    expect(getDeviceEvents(marek)).toBeNull();
});

it("removes the calendar when a withdrawn permission returns", async () => {
    const { marek } = await createSyncedEvent();
    const { deviceCalendar, lifecycle } = marek.platform;
    deviceCalendar.store.setState({ isAllowed: false });
    await getDeviceSync(marek).syncEvents();
    lifecycle.setForeground(false);

    deviceCalendar.store.setState({ isAllowed: true });
    lifecycle.setForeground(true);

    await expect.poll(() => getDeviceEvents(marek)).toBeNull();
});

it("removes the calendar at the next start if the permission returns after a sign-out", async () => {
    const { marek } = await createSyncedEvent();
    marek.platform.deviceCalendar.store.setState({ isAllowed: false });
    await marek.client.signOut();

    marek.platform.deviceCalendar.store.setState({ isAllowed: true });
    await marek.restart();

    expect(getDeviceEvents(marek)).toBeNull();
});
