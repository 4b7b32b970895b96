export { buildCalendar, type CalendarMessage, PARTICIPATION_STATUS } from "./build-calendar.ts";
export {
    changeEvent,
    type EventChange,
    type EventChangeListener,
    hasContentChanged,
} from "./change-event.ts";
export {
    definitionSchema,
    type EventDefinition,
    type EventRecord,
    type EventResponse,
    hasSameTimes,
    responseSchema,
} from "./definition.ts";
export { loadEvents } from "./event-repository.ts";
export { limitReplyMail } from "./guests.ts";
export {
    MAX_EVENT_LOCATION_LENGTH,
    MAX_EVENT_NOTES_LENGTH,
    MAX_EVENT_TITLE_LENGTH,
    MAX_EVENT_YEAR,
    MAX_EXCEPTION_COUNT,
} from "./limits.ts";
export { createCalendarModule } from "./module.ts";
export { isSupportedZone } from "./rule-limits.ts";
export { type NewEvent, newEventSchema } from "./schemas.ts";
export { createEvent, respondToEvent } from "./service.ts";
export { isTimeZoneName, parseTimeZone, toInstant } from "./time-zones.ts";
