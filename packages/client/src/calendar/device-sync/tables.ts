import type { Migration } from "../../database";

declare module "../../database/tables" {
    interface LocalTables {
        /** `scope` is an event id, or `ALL_EVENTS`. */
        deviceSyncSettings: { scope: string; isEnabled: number };
        /** `deviceEventId` is null while the device event is being created. */
        deviceEvents: {
            occurrenceKey: string;
            deviceEventId: string | null;
            title: string;
            /** The JSON of the details that were written last. */
            details: string;
            /** The JSON ids of the member's own events at the time of the write. */
            foreignEventIds: string;
        };
    }
}

export const calendarMigrations: Migration[] = [
    {
        name: "calendar-0001-device-sync",
        statements: [
            `create table device_sync_settings (
                scope text primary key,
                is_enabled integer not null
            )`,
            `create table device_events (
                occurrence_key text primary key,
                device_event_id text,
                title text not null,
                details text not null,
                foreign_event_ids text not null
            )`,
        ],
    },
];
