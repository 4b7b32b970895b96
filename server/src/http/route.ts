import type { Request, Response } from "express";

import type { Authenticator, Caller } from "../api/caller.ts";

import { z } from "zod";

import { ApiError } from "../api/api-error.ts";
import { parseInput } from "../api/parse-input.ts";

type InputShape = Partial<
    Record<"headers" | "params" | "query", z.ZodObject> & Record<"body", z.ZodType>
>;

type ParsedInput<Shape extends InputShape> = z.output<ReturnType<typeof z.object<Shape>>>;

interface Exchange {
    request: Request;
    response: Response;
}

interface AuthenticatedExchange extends Exchange {
    caller: Caller;
}

interface RouteDescription<Shape extends InputShape = InputShape, Output = unknown> {
    operationId: string;
    method: "delete" | "get" | "patch" | "post" | "put";
    path: string;
    summary: string;
    input: Shape;
    /** The JSON response. `z.void()` answers 204. */
    output: z.ZodType<Output>;
    /** Media type of a request body that the handler reads from `request` itself. */
    consumes?: string;
    /** Media type of a response that the handler writes to `response` itself. */
    produces?: string;
}

export interface Route extends RouteDescription {
    access: "admin" | "member" | "public";
    execute: (
        request: Request,
        response: Response,
        authenticator: Authenticator,
    ) => Promise<unknown>;
}

/** A route for signed-in members: it authenticates, validates `input`, then calls `handle`. */
export function defineRoute<Shape extends InputShape, Output>({
    handle,
    ...description
}: RouteDescription<Shape, Output> & {
    access: "admin" | "member";
    handle: (input: AuthenticatedExchange & ParsedInput<Shape>) => Promise<NoInfer<Output>>;
}): Route {
    const inputSchema = z.object(description.input);
    return {
        ...description,
        async execute(request, response, authenticator) {
            const caller = await authenticator.authenticateToken(
                getBearerToken(request),
                request.ip ?? null,
            );
            if (description.access === "admin" && caller.role !== "admin") {
                throw new ApiError("forbidden", `${description.operationId} requires role admin`);
            }
            const exchange: AuthenticatedExchange = { caller, request, response };
            return handle({ ...parseInput(inputSchema, request), ...exchange });
        },
    };
}

export function definePublicRoute<Shape extends InputShape, Output>({
    handle,
    ...description
}: RouteDescription<Shape, Output> & {
    handle: (input: Exchange & ParsedInput<Shape>) => Promise<NoInfer<Output>>;
}): Route {
    const inputSchema = z.object(description.input);
    return {
        ...description,
        access: "public",
        execute(request, response) {
            const exchange: Exchange = { request, response };
            return handle({ ...parseInput(inputSchema, request), ...exchange });
        },
    };
}

function getBearerToken(request: Request): string {
    const token = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
    if (token === undefined) {
        throw new ApiError("unauthenticated", "The Authorization header has no bearer token");
    }
    return token;
}
