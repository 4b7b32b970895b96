export { createCalendarModule } from "./module.ts";
export { type NewEvent, newEventSchema } from "./schemas.ts";
export { createEvent, respondToEvent } from "./service.ts";
