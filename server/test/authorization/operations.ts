import type { DevServer } from "../../dev/dev-server.ts";
import type { OperationInput } from "./authorization-case.ts";

import { readFile } from "node:fs/promises";
import { basename } from "node:path";

import { z } from "zod";

import { connectSocket } from "../support/sockets.ts";

const OPENAPI_FILE = new URL("../../openapi.json", import.meta.url);

const jsonSchemaSchema = z.object({
    $ref: z.string().optional(),
    properties: z.record(z.string(), z.unknown()).default({}),
});
const operationSchema = z.object({
    operationId: z.string(),
    parameters: z.array(z.object({ in: z.string(), name: z.string() })).default([]),
    requestBody: z
        .object({ content: z.record(z.string(), z.object({ schema: z.unknown() })) })
        .optional(),
    "x-access": z.string(),
});
const documentSchema = z.object({
    paths: z.record(z.string(), z.record(z.string(), operationSchema)),
    components: z.object({
        schemas: z.object({ ClientEvents: jsonSchemaSchema }).catchall(jsonSchemaSchema),
    }),
});
const refusalSchema = z.object({ code: z.string() });

interface Outcome {
    errorCode: string | null;
    text: string;
}

export interface Operation {
    /** The top-level properties of the JSON body or the socket payload. */
    bodyKeys: string[];
    call: (server: DevServer, input: OperationInput, accessToken?: string) => Promise<Outcome>;
    isAdminOnly: boolean;
    name: string;
    parameters: z.output<typeof operationSchema>["parameters"];
}

/** Returns every HTTP operation and client socket event in openapi.json. */
export async function readOperations(): Promise<Operation[]> {
    const { components, paths } = documentSchema.parse(
        JSON.parse(await readFile(OPENAPI_FILE, "utf8")),
    );

    function listPropertyNames(schema: unknown = {}): string[] {
        const { $ref, properties } = jsonSchemaSchema.parse(schema);
        return $ref
            ? listPropertyNames(components.schemas[basename($ref)])
            : Object.keys(properties);
    }

    const httpOperations = Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({
            bodyKeys: listPropertyNames(operation.requestBody?.content["application/json"]?.schema),
            call: createHttpCall(method.toUpperCase(), path),
            isAdminOnly: operation["x-access"] === "admin",
            name: operation.operationId,
            parameters: operation.parameters,
        })),
    );
    const socketOperations = Object.keys(components.schemas.ClientEvents.properties).map(
        (name) => ({
            bodyKeys: listPropertyNames(components.schemas.ClientEvents.properties[name]),
            call: createSocketCall(name),
            isAdminOnly: false,
            name,
            parameters: [],
        }),
    );
    return [...httpOperations, ...socketOperations];
}

function createHttpCall(method: string, pathTemplate: string): Operation["call"] {
    return async (server, { body, headers, params = {}, query = {} }, accessToken) => {
        const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
            String(params[name]),
        );
        const url = new URL(path, server.url);
        for (const [name, values] of Object.entries(query)) {
            for (const value of [values].flat()) {
                url.searchParams.append(name, String(value));
            }
        }
        const isBinary = body instanceof Uint8Array;
        const response = await fetch(url, {
            method,
            body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
            headers: {
                "Content-Type": isBinary ? "application/octet-stream" : "application/json",
                ...(accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` }),
                ...headers,
            },
        });
        const text = await response.text();
        return { errorCode: response.ok ? null : refusalSchema.parse(JSON.parse(text)).code, text };
    };
}

function createSocketCall(eventName: string): Operation["call"] {
    return (server, { body }, accessToken) =>
        connectSocket(server, { accessToken }).then(
            async (socket) => {
                const acknowledgement: unknown = await socket.emitWithAck(eventName, body);
                return {
                    errorCode: refusalSchema.safeParse(acknowledgement).data?.code ?? null,
                    text: JSON.stringify(acknowledgement),
                };
            },
            (handshakeError: unknown) => ({
                errorCode: z.instanceof(Error).parse(handshakeError).message,
                text: "",
            }),
        );
}
