import type { Database, LocalTables } from "../../database";
import type { DeviceEvent, LocalCalendar } from "../../platform";
import type { Occurrence } from "../occurrences";

import dayjs from "dayjs";
import { z } from "zod";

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
    const { findDeviceEvent, foreignEventIds } = await readDeviceEvents(calendar, rows);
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
        const nextRow = {
            details: JSON.stringify(details),
            foreignEventIds,
            occurrenceKey: key,
            title,
        };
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

async function readDeviceEvents(calendar: LocalCalendar, rows: DeviceEventRow[]) {
    const events = await calendar.listEvents(
        dayjs().subtract(LISTED_MONTH_COUNT, "month").toDate(),
        dayjs().add(LISTED_MONTH_COUNT, "month").toDate(),
    );
    const eventsById = new Map(events.map((event) => [event.id, event]));
    const knownIds = new Set(rows.map((row) => row.deviceEventId));
    const unknownEvents = events.filter((event) => !knownIds.has(event.id));

    function findDeviceEvent(row: DeviceEventRow): DeviceEvent | undefined {
        if (row.deviceEventId !== null) return eventsById.get(row.deviceEventId);
        // The app ended between creating the event and storing its id.
        const foreignIds = z.array(z.string()).parse(JSON.parse(row.foreignEventIds));
        return unknownEvents.find(
            ({ id, title }) => title === row.title && !foreignIds.includes(id),
        );
    }
    return { findDeviceEvent, foreignEventIds: JSON.stringify(unknownEvents.map(({ id }) => id)) };
}

async function saveRow(database: Database, row: DeviceEventRow): Promise<void> {
    await database.replaceInto("deviceEvents").values(row).execute();
}
