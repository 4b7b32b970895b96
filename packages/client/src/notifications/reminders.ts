import type { Occurrence } from "../calendar";
import type { NotificationDetails } from "./details";
import type { NotificationPayload } from "./payload";

import dayjs from "dayjs";

/** iOS keeps at most 64 scheduled notifications of an app. */
const MAX_REMINDER_COUNT = 60;

interface Reminder {
    date: Date;
    details: NotificationDetails;
    id: string;
    payload: NotificationPayload;
}

/** Lists the next reminders of the events that the member has not declined, earliest first. */
export function listReminders(occurrences: Occurrence[], now: Date): Reminder[] {
    return occurrences
        .flatMap((occurrence) => createReminder(occurrence) ?? [])
        .filter(({ date }) => date > now)
        .sort((left, right) => left.date.getTime() - right.date.getTime())
        .slice(0, MAX_REMINDER_COUNT);
}

function createReminder(occurrence: Occurrence): Reminder | null {
    const { event, isAllDay, key, recurrenceId, response, start, title } = occurrence;
    if (event.reminderMinutes === null || response === "no") return null;
    return {
        date: dayjs(start).subtract(event.reminderMinutes, "minute").toDate(),
        details: { eventTime: { isAllDay, start }, text: title },
        id: key,
        payload: { kind: "reminder", recurrenceId, targetId: event.id },
    };
}
