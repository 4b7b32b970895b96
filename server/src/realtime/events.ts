import { z } from "zod";

import { errorCodeSchema } from "../api/api-error.ts";

export interface ServerEvent<Payload = unknown> {
    name: string;
    payload: z.ZodType<Payload>;
}

export function defineServerEvent<Payload>(
    name: string,
    payload: z.ZodType<Payload>,
): ServerEvent<Payload> {
    return { name, payload };
}

/** Precedes a close by the server and gives its reason. */
export const sessionEndedEvent = defineServerEvent(
    "session:ended",
    z.object({ code: errorCodeSchema }),
);

/** Tells clients to refetch the queries whose key starts with `resource`. */
export const resourceChangedEvent = defineServerEvent(
    "resource:changed",
    z.object({ resource: z.string() }),
);
