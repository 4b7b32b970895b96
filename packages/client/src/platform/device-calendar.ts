/** An all-day event runs from local midnight of its first date to local midnight after its last. */
export interface DeviceEventDetails {
    title: string;
    location: string;
    notes: string;
    start: Date;
    end: Date;
    isAllDay: boolean;
}

export interface DeviceEvent {
    id: string;
    title: string;
    update: (details: DeviceEventDetails) => Promise<void>;
    delete: () => Promise<void>;
}

export interface LocalCalendar {
    listEvents: (from: Date, to: Date) => Promise<DeviceEvent[]>;
    /** Resolves the id of the new event. */
    createEvent: (details: DeviceEventDetails) => Promise<string>;
}

/** Kontor's own calendar in the device's calendar store. It belongs to no cloud account. */
export interface DeviceCalendar {
    hasPermission: () => Promise<boolean>;
    requestPermission: () => Promise<boolean>;
    /** Creates the calendar if needed. Resolves null while its events cannot be listed. */
    open: () => Promise<LocalCalendar | null>;
    /** Deletes the calendar with its events, if it exists. */
    remove: () => Promise<void>;
}
