import type { ServerContext } from "../../context.ts";
import type { DataSubject, Erasure, PersonalDataHandler } from "../../hooks/personal-data.ts";
import type { EventRecord } from "./definition.ts";

import { getOrgRoom } from "../../realtime/rooms.ts";
import { buildCalendar } from "./build-calendar.ts";
import { changeEvent } from "./change-event.ts";
import { loadEvents } from "./event-repository.ts";

const CALENDAR_PATH = "calendar";

export function createCalendarDataHandler(context: ServerContext): PersonalDataHandler {
    function listAttendances(userId: string) {
        return context.database
            .selectFrom("eventAttendees")
            .select(["eventId", "firstStartsAt"])
            .where("userId", "=", userId)
            .execute();
    }

    return {
        tables: {
            eventAttendees: { archivePath: CALENDAR_PATH },
            events: { archivePath: CALENDAR_PATH },
        },
        listArchiveEntries: async (subject) =>
            (await listAttendances(subject.userId)).map(({ eventId, firstStartsAt }) => ({
                pathSegments: [
                    CALENDAR_PATH,
                    `${firstStartsAt.toISOString().slice(0, 10)}-${eventId}.ics`,
                ],
                openContent: () => formatEvent(context, subject, eventId),
            })),
        async eraseData(erasure) {
            const { heirId, orgId, userId } = erasure;
            for (const { eventId } of await listAttendances(userId)) {
                // As the actor, the heir is not notified of each event.
                await changeEvent(
                    context,
                    { actorId: heirId, eventId, orgId },
                    (event) => event && removeMember(event, erasure),
                );
            }
            context.realtime.invalidateResource(getOrgRoom(orgId), "events");
        },
    };
}

/** Returns null for an event that the member shared with nobody. */
function removeMember(event: EventRecord, { heirId, userId }: Erasure): EventRecord | null {
    const attendees = event.attendees.filter((attendee) => attendee.userId !== userId);
    if (event.organizerId !== userId) {
        return attendees.length === 0 ? null : { ...event, attendees };
    }
    if (attendees.length + event.definition.externalAttendees.length === 0) {
        return null;
    }
    const invitees = attendees.filter((attendee) => attendee.userId !== heirId);
    return {
        ...event,
        attendees: [{ response: "yes", userId: heirId }, ...invitees],
        organizerId: heirId,
    };
}

async function formatEvent(
    { clock, database, keyRing }: ServerContext,
    { orgId }: DataSubject,
    eventId: string,
): Promise<string | null> {
    const cipher = await keyRing.getRecordCipher(orgId);
    const [event] = await loadEvents(database, { cipher, orgId }, [eventId]);
    const members = await database
        .selectFrom("eventAttendees")
        .innerJoin("users", "users.id", "userId")
        .select(["userId", "displayName as name", "email", "response"])
        .where("eventId", "=", eventId)
        .execute();
    const organizer =
        members.find(({ userId }) => userId === event?.organizerId) ??
        event?.definition.externalOrganizer ??
        members[0];
    if (event === undefined || organizer === undefined) {
        return null;
    }
    const { definition } = event;
    const attendees = [...members, ...definition.externalAttendees];
    const uid = definition.invitationUid ?? eventId;
    return buildCalendar({ attendees, definition, method: null, organizer, uid }, clock.now());
}
