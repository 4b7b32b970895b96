import type { AuthorizationCases, ProtectedCase } from "../authorization-case.ts";

import { createEvent, EVENT_INPUT, EVENT_RANGE } from "../../support/calendar.ts";

function createEventCase(body?: object): ProtectedCase {
    return {
        arrange: async ({ owner }) => {
            const { id } = await createEvent(owner, { repeat: "yearly" });
            return { body, params: { id, recurrenceId: EVENT_INPUT.start } };
        },
        nonMember: "not_found",
        otherOrg: "not_found",
    };
}

export const calendarCases: AuthorizationCases = {
    listOccurrences: {
        arrange: async ({ owner }) => {
            const { id, title } = await createEvent(owner);
            return { privateValues: [id, title], query: EVENT_RANGE };
        },
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    createEvent: {
        arrange: () => ({ body: EVENT_INPUT }),
        nonMember: "allowed",
        otherOrg: "allowed",
    },
    getEvent: createEventCase(),
    updateEvent: createEventCase(EVENT_INPUT),
    deleteEvent: createEventCase(),
    updateOccurrence: createEventCase(EVENT_INPUT),
    cancelOccurrence: createEventCase(),
    respondToEvent: createEventCase({ response: "yes" }),
    getAvailability: {
        arrange: async ({ owner }) => {
            await createEvent(owner);
            return { body: { ...EVENT_RANGE, userIds: [owner.id] }, privateValues: [owner.id] };
        },
        nonMember: "allowed",
        otherOrg: "filtered",
    },
};
