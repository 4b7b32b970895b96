export { type DayBlock, getMinuteOfDay, layOutDay } from "./day-layout";
export { addDays, type Day, getDeviceTimeZone, listMonthWeeks, listWeekDays, toDay } from "./days";
export { calendarMigrations } from "./device-sync/tables";
export { useDeviceSync } from "./device-sync/use-device-sync";
export {
    createEvent,
    createEventId,
    deleteEvent,
    respondToEvent,
    updateEvent,
} from "./event-actions";
export {
    changesSeriesDates,
    eventFormSchema,
    type EventFormValues,
    getDefaultStart,
    getEventValues,
    getNewEventValues,
    isEndValid,
    isRepeatEndValid,
} from "./event-form";
export { getLastDay, type Occurrence, parseEventTime, toOccurrence } from "./occurrences";
export { createCalendarService } from "./service";
export { searchOccurrences, useStoredOccurrences } from "./stored-occurrences";
export {
    type CalendarDays,
    type EventKey,
    useBusyUserIds,
    useCalendarDays,
    useOccurrence,
} from "./use-events";
