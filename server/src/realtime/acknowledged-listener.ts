import type { Logger } from "pino";

import { reportError } from "../api/report-error.ts";

type Acknowledge = (acknowledgement: object) => void;

/** Returns a Socket.IO listener that never rejects, whatever arguments the client sends. */
export function createAcknowledgedListener(
    logger: Logger,
    handleEvent: (eventName: unknown, payload: unknown) => Promise<object>,
): (eventName: unknown, ...eventArguments: unknown[]) => void {
    return (eventName, ...eventArguments) => {
        const acknowledge = eventArguments.find(
            (value): value is Acknowledge => typeof value === "function",
        );
        handleEvent(eventName, eventArguments[0]).then(
            (result) => acknowledge?.({ ok: true, ...result }),
            (error: unknown) => {
                const { code } = reportError(logger, error);
                acknowledge?.({ ok: false, code });
            },
        );
    };
}
