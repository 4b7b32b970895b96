import type { DevServer } from "../../dev/dev-server.ts";
import type { OperationInput } from "./authorization-case.ts";

import { readFile } from "node:fs/promises";

import { z } from "zod";

import { connectSocket } from "../support/sockets.ts";

const OPENAPI_FILE = new URL("../../openapi.json", import.meta.url);

const operationSchema = z.object({ operationId: z.string(), "x-access": z.string() });
const documentSchema = z.object({
    paths: z.record(z.string(), z.record(z.string(), operationSchema)),
    components: z.object({
        schemas: z.object({
            ClientEvents: z.object({ properties: z.record(z.string(), z.unknown()) }),
        }),
    }),
});
const refusalSchema = z.object({ code: z.string() });

interface Outcome {
    errorCode: string | null;
    text: string;
}

export interface Operation {
    call: (server: DevServer, input: OperationInput, accessToken?: string) => Promise<Outcome>;
    isAdminOnly: boolean;
    name: string;
}

/** Returns every HTTP operation and client socket event in openapi.json. */
export async function readOperations(): Promise<Operation[]> {
    const { components, paths } = documentSchema.parse(
        JSON.parse(await readFile(OPENAPI_FILE, "utf8")),
    );
    const httpOperations = Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({
            call: createHttpCall(method.toUpperCase(), path),
            isAdminOnly: operation["x-access"] === "admin",
            name: operation.operationId,
        })),
    );
    const socketOperations = Object.keys(components.schemas.ClientEvents.properties).map(
        (name) => ({
            call: createSocketCall(name),
            isAdminOnly: false,
            name,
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
