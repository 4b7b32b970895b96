import type {
    ZodOpenApiOperationObject,
    ZodOpenApiPathsObject,
    ZodOpenApiResponsesObject,
} from "zod-openapi";

import type { Route } from "../http/route.ts";
import type { EventDescription } from "../realtime/socket-namespace.ts";
import type { ServerModule } from "../server-module.ts";

import { z } from "zod";
import { createDocument } from "zod-openapi";

import { errorCodeSchema, errorResponseSchema } from "./api-error.ts";

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

const refusalSchema = z
    .object({ ok: z.literal(false), code: errorCodeSchema })
    .meta({ id: "Refusal" });

export function createOpenApiDocument(modules: ServerModule[]): ReturnType<typeof createDocument> {
    const paths: ZodOpenApiPathsObject = {};
    for (const route of modules.flatMap((module) => module.routes ?? [])) {
        const path = route.path.replace(/:(\w+)/g, "{$1}");
        paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
    }
    return createDocument(
        {
            openapi: "3.1.0",
            info: { title: "Kontor", version: "1" },
            paths,
            components: {
                schemas: describeSocketEvents(modules),
                securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
            },
        },
        {
            // The default, "Output", collides with the type names that orval generates.
            outputIdSuffix: "Result",
            // zod repeats each standard format as a long regular expression.
            override: ({ jsonSchema }) => {
                if (jsonSchema.format !== undefined) {
                    delete jsonSchema.pattern;
                }
            },
        },
    );
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
    const { headers = z.object({}), params = z.object({}), query = z.object({}) } = route.input;
    const operation: ZodOpenApiOperationObject = {
        operationId: route.operationId,
        summary: route.summary,
        "x-access": route.access,
        security: route.access === "public" ? [] : [{ accessToken: [] }],
        requestParams: { header: headers, path: params, query },
        responses: {
            ...describeSuccess(route),
            default: {
                description: "Refusal",
                content: { "application/json": { schema: errorResponseSchema } },
            },
        },
    };
    if (route.input.body) {
        operation.requestBody = {
            required: true,
            content: { "application/json": { schema: route.input.body } },
        };
    }
    if (route.consumes) {
        operation.requestBody = {
            required: true,
            content: { [route.consumes]: { schema: BINARY_SCHEMA } },
        };
    }
    return operation;
}

function describeSuccess({ output, produces }: Route): ZodOpenApiResponsesObject {
    const description = "Success";
    if (produces) {
        return { 200: { description, content: { [produces]: { schema: BINARY_SCHEMA } } } };
    }
    if (output instanceof z.ZodVoid) {
        return { 204: { description } };
    }
    return { 200: { description, content: { "application/json": { schema: output } } } };
}

function describeSocketEvents(modules: ServerModule[]): Record<string, z.ZodType> {
    const handlers = modules.flatMap((module) => module.socketHandlers ?? []);
    const events = modules.flatMap((module) => module.serverEvents ?? []);
    const components: Record<string, z.ZodType> = {
        ClientEvents: describePayloads(handlers).meta({ unusedIO: "input" }),
        Acknowledgements: describeAcknowledgements(handlers),
        ServerEvents: describePayloads(events),
    };
    for (const namespace of modules.flatMap((module) => module.socketNamespace ?? [])) {
        const prefix = namespace.componentPrefix;
        components[`${prefix}Events`] = describePayloads(namespace.events).meta({
            unusedIO: "input",
        });
        components[`${prefix}Acknowledgements`] = describeAcknowledgements(namespace.events);
    }
    return components;
}

function describePayloads(events: { name: string; payload: z.ZodType }[]): z.ZodObject {
    return z.object(Object.fromEntries(events.map(({ name, payload }) => [name, payload])));
}

function describeAcknowledgements(events: EventDescription[]): z.ZodObject {
    const acknowledgements = events.map(
        ({ name, result }) =>
            [name, z.union([result.extend({ ok: z.literal(true) }), refusalSchema])] as const,
    );
    return z.object(Object.fromEntries(acknowledgements));
}
