import type { TestClient } from "@kontor/testing/test-client";

import type { NotificationPayload } from "./payload";

import { waitUntil } from "@kontor/testing/wait-until";
import dayjs from "dayjs";
import { expect, test } from "vitest";

import { createChat, getChat, sendMessage } from "../../test/chat";
import { createEventId } from "../calendar";
import { loadDetails } from "./details";
import { listReminders } from "./reminders";
import { subscribeToNotifications } from "./subscribe";

const START = dayjs().add(1, "day").startOf("hour");

function recordPayloads({ session }: TestClient) {
    const payloads: NotificationPayload[] = [];
    subscribeToNotifications(session, (payload) => payloads.push(payload));
    return payloads;
}

/** Invites `marek` to a daily event that starts tomorrow. */
async function createDailyEvent() {
    const { anna, marek } = await createChat();
    const eventId = createEventId();
    await anna.session.api.createEvent({
        id: eventId,
        attendeeIds: [marek.session.userId],
        end: START.add(1, "hour").toISOString(),
        hasCall: false,
        isAllDay: false,
        location: "",
        notes: "",
        reminderMinutes: 10,
        repeat: "daily",
        repeatUntil: null,
        start: START.toISOString(),
        timeZone: "UTC",
        title: "Handover",
    });
    const { getState } = marek.session.services.calendar.occurrenceStore;
    await waitUntil(() => Boolean(getState()?.length));
    return { anna, eventId, marek, occurrences: getState() ?? [] };
}

test("reports a channel message to other members only", async () => {
    const { anna, channelId, marek } = await createChat();
    const payloads = [anna, marek].map(recordPayloads);

    const { id } = await sendMessage(anna, { body: "hello", channelId });

    await expect
        .poll(() => payloads)
        .toEqual([[], [{ channelId, kind: "channel_message", targetId: id }]]);
});

test("reports a mention once", async () => {
    const { anna, channelId, marek } = await createChat();
    const payloads = recordPayloads(marek);

    await sendMessage(anna, { body: `<@${marek.session.userId}>`, channelId });

    await waitUntil(() => payloads.some(({ kind }) => kind === "mention"));
    expect(payloads).toHaveLength(1);
});

test("displays only mentions of a muted channel", async () => {
    const { anna, channelId, marek } = await createChat();
    await getChat(marek).channels.muteChannel(channelId, true);
    const { id: targetId } = await sendMessage(anna, { body: "**hello**", channelId });

    const details = [
        await loadDetails(marek.session, { channelId, kind: "channel_message", targetId }),
        await loadDetails(marek.session, { channelId, kind: "mention", targetId }),
    ];

    expect(details).toMatchObject([null, { channelName: "ward-4", text: "hello" }]);
});

test("omits the text of an E2E message", async () => {
    const { anna, marek } = await createChat();
    const channelId = await getChat(anna).channels.openDirectMessage(marek.session.userId, true);
    const { id: targetId } = await sendMessage(anna, { body: "secret", channelId });

    const details = await loadDetails(marek.session, { channelId, kind: "message", targetId });

    expect(details).toEqual({ senderName: expect.any(String) });
});

test("reports a deleted event as cancelled", async () => {
    const { anna, eventId, marek } = await createDailyEvent();
    await anna.session.api.deleteEvent(eventId);

    const details = await loadDetails(marek.session, { kind: "invitation", targetId: eventId });

    expect(details?.eventState).toBe("cancelled");
});

test("lists only the next 60 reminders", async () => {
    const { occurrences } = await createDailyEvent();

    const reminders = listReminders(occurrences, START.toDate());

    expect(reminders).toHaveLength(60);
    expect(reminders[0]?.date).toEqual(START.add(24, "hour").subtract(10, "minute").toDate());
});

test("lists no reminder of a declined event", async () => {
    const { occurrences } = await createDailyEvent();
    const declined = occurrences.map((occurrence) => ({ ...occurrence, response: "no" as const }));

    expect(listReminders(declined, new Date())).toEqual([]);
});
