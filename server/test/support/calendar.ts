import type {
    CalendarEvent,
    EventOccurrence,
    NewEvent,
} from "../../src/modules/calendar/schemas.ts";
import type { TestMember } from "./members.ts";

/** A Monday, 15:00 to 16:00 in Berlin. Clocks there change on 31 March and 27 October 2030. */
export const EVENT_INPUT = {
    title: "Tumour board",
    start: "2030-03-25T14:00:00.000Z",
    end: "2030-03-25T15:00:00.000Z",
    timeZone: "Europe/Berlin",
};

export const EVENT_RANGE = { from: "2030-01-01T00:00:00Z", to: "2031-01-01T00:00:00Z" };

export async function createEvent(
    { http }: TestMember,
    fields: Partial<NewEvent> = {},
): Promise<CalendarEvent> {
    const request = http.post("/events").send({ ...EVENT_INPUT, ...fields });
    return (await request.expect(200)).body.event;
}

export async function updateEvent(
    { http }: TestMember,
    eventId: string,
    fields: Partial<NewEvent>,
): Promise<CalendarEvent> {
    const request = http.put(`/events/${eventId}`).send({ ...EVENT_INPUT, ...fields });
    return (await request.expect(200)).body.event;
}

export async function listOccurrences(
    { http }: TestMember,
    range = EVENT_RANGE,
): Promise<EventOccurrence[]> {
    return (await http.get("/events").query(range).expect(200)).body.items;
}

export async function listStarts(member: TestMember, range = EVENT_RANGE): Promise<string[]> {
    return (await listOccurrences(member, range)).map(({ start }) => start.slice(0, 16));
}
