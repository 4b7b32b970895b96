import type { EventEmitter } from "node:events";

import type { ProcessRelay } from "./process-relay.ts";

/** Tells every server process, this one included, that a record changed. Signals can be lost. */
export interface ProcessSignals {
    publish: (topic: string, recordId: string) => void;
    subscribe: (topic: string, listener: (recordId: string) => void) => void;
}

/** `relay` emits the signals of the other processes on `localSignals`. */
export function createProcessSignals(
    localSignals: EventEmitter,
    relay: ProcessRelay | undefined,
): ProcessSignals {
    return {
        publish(topic, recordId) {
            localSignals.emit(topic, recordId);
            relay?.sendMessage({ type: "signal", topic, recordId });
        },
        subscribe(topic, listener) {
            localSignals.on(topic, listener);
        },
    };
}
