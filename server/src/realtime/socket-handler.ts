import type { z } from "zod";

import type { Caller } from "../api/caller.ts";
import type { MemberSocket } from "./socket-server.ts";

import { parseInput } from "../api/parse-input.ts";

interface SocketInput<Payload> {
    caller: Caller;
    payload: Payload;
    socket: MemberSocket;
}

export interface SocketHandler<Payload = unknown, Result extends z.ZodObject = z.ZodObject> {
    name: string;
    payload: z.ZodType<Payload>;
    /** The fields that a successful acknowledgement has beside `ok`. */
    result: Result;
    /** Set when `handle` checks `session_states` in its own statement, which saves a round trip. */
    verifiesSession?: boolean;
    handle: (input: SocketInput<Payload>) => Promise<z.output<Result>>;
}

/** A client event: the payload is validated, and the result or error of `handle` is acknowledged. */
export function defineSocketHandler<Payload, Result extends z.ZodObject>(
    handler: SocketHandler<Payload, Result>,
): SocketHandler {
    return {
        ...handler,
        handle: (input) =>
            handler.handle({ ...input, payload: parseInput(handler.payload, input.payload) }),
    };
}
