import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { idParamsSchema, idSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { defineJobHandler } from "../../jobs/job.ts";
import { expandDueSeries, expansionJob } from "./expansion-job.ts";
import { listBusyUserIds } from "./occurrence-repository.ts";
import { createCalendarDataHandler } from "./personal-data.ts";
import { getEventDetails, listOccurrences } from "./queries.ts";
import {
    availabilityQuerySchema,
    contentInputSchema,
    eventDetailsSchema,
    eventInputSchema,
    eventQuerySchema,
    newEventSchema,
    occurrencePageSchema,
    occurrenceParamsSchema,
    occurrenceQuerySchema,
} from "./schemas.ts";
import {
    changeOccurrence,
    createEvent,
    deleteEvent,
    respondToEvent,
    updateEvent,
} from "./service.ts";

export function createCalendarModule(context: ServerContext): ServerModule {
    return {
        personalData: createCalendarDataHandler(context),
        jobHandlers: [defineJobHandler(expansionJob, () => expandDueSeries(context))],
        routes: [
            defineRoute({
                operationId: "listOccurrences",
                method: "get",
                path: "/events",
                summary: "List the occurrences of the caller's events in a time range",
                access: "member",
                input: { query: occurrenceQuerySchema },
                output: occurrencePageSchema,
                handle: ({ caller, query }) => listOccurrences(context, caller, query),
            }),
            defineRoute({
                operationId: "getEvent",
                method: "get",
                path: "/events/:id",
                summary: "Get an event with one occurrence, by default the next",
                access: "member",
                input: { params: idParamsSchema, query: eventQuerySchema },
                output: eventDetailsSchema,
                handle: ({ caller, params, query }) =>
                    getEventDetails(context, caller, { ...params, ...query }),
            }),
            defineRoute({
                operationId: "createEvent",
                method: "post",
                path: "/events",
                summary: "Create an event and invite its attendees",
                access: "member",
                input: { body: newEventSchema },
                output: eventDetailsSchema,
                handle: ({ body, caller }) => createEvent(context, caller, body),
            }),
            defineRoute({
                operationId: "updateEvent",
                method: "put",
                path: "/events/:id",
                summary: "Change an event or a whole series",
                access: "member",
                input: { params: idParamsSchema, body: eventInputSchema },
                output: eventDetailsSchema,
                handle: ({ body, caller, params }) => updateEvent(context, caller, params.id, body),
            }),
            defineRoute({
                operationId: "deleteEvent",
                method: "delete",
                path: "/events/:id",
                summary: "Delete an event or a whole series",
                access: "member",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => deleteEvent(context, caller, params.id),
            }),
            defineRoute({
                operationId: "updateOccurrence",
                method: "put",
                path: "/events/:id/occurrences/:recurrenceId",
                summary: "Change one occurrence of a series",
                access: "member",
                input: { params: occurrenceParamsSchema, body: contentInputSchema },
                output: z.void(),
                handle: ({ body, caller, params }) =>
                    changeOccurrence(context, caller, params, body),
            }),
            defineRoute({
                operationId: "cancelOccurrence",
                method: "delete",
                path: "/events/:id/occurrences/:recurrenceId",
                summary: "Cancel one occurrence of a series",
                access: "member",
                input: { params: occurrenceParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => changeOccurrence(context, caller, params, null),
            }),
            defineRoute({
                operationId: "respondToEvent",
                method: "put",
                path: "/events/:id/response",
                summary: "Answer an invitation",
                access: "member",
                input: {
                    params: idParamsSchema,
                    body: z.object({ response: z.enum(["yes", "no", "maybe"]) }),
                },
                output: z.void(),
                handle: ({ body, caller, params }) =>
                    respondToEvent(context, caller, params.id, body.response),
            }),
            defineRoute({
                operationId: "getAvailability",
                method: "post",
                path: "/availability",
                summary: "Tell which of the given members are busy in a time range",
                access: "member",
                input: { body: availabilityQuerySchema },
                output: z.object({ busyUserIds: z.array(idSchema) }),
                handle: async ({ body, caller }) => ({
                    busyUserIds: await listBusyUserIds(context.database, caller, body),
                }),
            }),
        ],
    };
}
