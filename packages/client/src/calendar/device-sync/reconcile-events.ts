import type { Database, LocalTables } from "../../database";
import type { DeviceEvent, LocalCalendar } from "../../platform";
import type { Occurrence } from "../occurrences";

import dayjs from "dayjs";

/** iOS lists at most four years at once. */
const LISTED_MONTH_COUNT = 23;

type DeviceEventRow = LocalTables["deviceEvents"];

/** Makes the events that Kontor wrote to `calendar` equal to `occurrences`, and leaves the others. */
export async function reconcileEvents(
    database: Database,
    calendar: LocalCalendar,
    occurrences: Occurrence[],
): Promise<void> {
    const rows = await database.selectFrom("deviceEvents").selectAll().execute();
    const findDeviceEvent = await createEventFinder(calendar, rows);
    const rowsByKey = new Map(rows.map((row) => [row.occurrenceKey, row]));
    const occurrencesByKey = new Map(occurrences.map((occurrence) => [occurrence.key, occurrence]));

    for (const row of rows.filter(({ occurrenceKey }) => !occurrencesByKey.has(occurrenceKey))) {
        await findDeviceEvent(row)?.delete();
        await database
            .deleteFrom("deviceEvents")
            .where("occurrenceKey", "=", row.occurrenceKey)
            .execute();
    }

    for (const { end, isAllDay, key, location, notes, start, title } of occurrencesByKey.values()) {
        const details = { end, isAllDay, location, notes, start, title };
        const nextRow = { details: JSON.stringify(details), occurrenceKey: key, title };
        const row = rowsByKey.get(key);
        const deviceEvent = row && findDeviceEvent(row);
        if (!deviceEvent) {
            await saveRow(database, { ...nextRow, deviceEventId: null });
            const deviceEventId = await calendar.createEvent(details);
            await saveRow(database, { ...nextRow, deviceEventId });
        } else if (row.deviceEventId === null || row.details !== nextRow.details) {
            await deviceEvent.update(details);
            await saveRow(database, { ...nextRow, deviceEventId: deviceEvent.id });
        }
    }
}

async function createEventFinder(calendar: LocalCalendar, rows: DeviceEventRow[]) {
    const events = await calendar.listEvents(
        dayjs().subtract(LISTED_MONTH_COUNT, "month").toDate(),
        dayjs().add(LISTED_MONTH_COUNT, "month").toDate(),
    );
    const eventsById = new Map(events.map((event) => [event.id, event]));
    const knownIds = new Set(rows.map((row) => row.deviceEventId));
    // A row has no id if the app ended between creating the event and storing its id.
    return ({ deviceEventId, title }: DeviceEventRow): DeviceEvent | undefined =>
        deviceEventId === null
            ? events.find((event) => !knownIds.has(event.id) && event.title === title)
            : eventsById.get(deviceEventId);
}

async function saveRow(database: Database, row: DeviceEventRow): Promise<void> {
    await database.replaceInto("deviceEvents").values(row).execute();
}
