import type { RespondToEventBody } from "../api";
import type { Session } from "../session";
import type { EventFormValues } from "./event-form";
import type { EventKey } from "./use-events";

import { toEventBody, toOccurrenceBody } from "./event-form";
import { STORED_OCCURRENCES_KEY } from "./occurrence-queries";

export { v4 as createEventId } from "uuid";

/** A repeated call with the same `eventId` creates no second event. */
export async function createEvent(
    session: Session,
    eventId: string,
    values: EventFormValues,
): Promise<void> {
    await session.api.createEvent({ ...toEventBody(values), id: eventId });
    await completeSave(session, eventId, values);
}

export async function updateEvent(
    session: Session,
    { eventId, recurrenceId }: EventKey,
    values: EventFormValues,
): Promise<void> {
    await (recurrenceId === undefined
        ? session.api.updateEvent(eventId, toEventBody(values))
        : session.api.updateOccurrence(eventId, recurrenceId, toOccurrenceBody(values)));
    await completeSave(session, eventId, values);
}

export async function deleteEvent(
    { api, queryClient }: Session,
    { eventId, recurrenceId }: EventKey,
): Promise<void> {
    await (recurrenceId === undefined
        ? api.deleteEvent(eventId)
        : api.cancelOccurrence(eventId, recurrenceId));
    void queryClient.invalidateQueries({ queryKey: STORED_OCCURRENCES_KEY });
}

export async function respondToEvent(
    { api, queryClient }: Session,
    eventId: string,
    response: RespondToEventBody["response"],
): Promise<void> {
    await api.respondToEvent(eventId, { response });
    await queryClient.invalidateQueries({ queryKey: ["events"] });
}

async function completeSave(
    { queryClient, services }: Session,
    eventId: string,
    { syncToDevice }: EventFormValues,
): Promise<void> {
    if (syncToDevice !== null)
        await services.calendar.deviceSync.setEventSync(eventId, syncToDevice);
    void queryClient.invalidateQueries({ queryKey: ["events"] });
}
