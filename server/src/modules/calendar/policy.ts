import type { Caller } from "../../api/caller.ts";
import type { EventRecord } from "./definition.ts";

import { ApiError } from "../../api/api-error.ts";

/** Returns `event` if `caller` organises it or is invited. The role admin grants no access. */
export function authorizeEventAccess(caller: Caller, event: EventRecord | null): EventRecord {
    if (!event?.attendees.some((attendee) => attendee.userId === caller.userId)) {
        throw new ApiError("not_found", `id is not an event of userId ${caller.userId}`);
    }
    return event;
}

export function authorizeEventChange(caller: Caller, event: EventRecord | null): EventRecord {
    const visibleEvent = authorizeEventAccess(caller, event);
    if (visibleEvent.organizerId !== caller.userId) {
        throw new ApiError("forbidden", `eventId ${visibleEvent.id} has another organiser`);
    }
    return visibleEvent;
}
