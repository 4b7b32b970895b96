import type { SocketServer } from "./socket-server.ts";

import { EventEmitter } from "node:events";

/** Tells every server process, this one included, that a record changed. Signals can be lost. */
export interface ProcessSignals {
    publish: (topic: string, recordId: string) => void;
    subscribe: (topic: string, listener: (recordId: string) => void) => void;
}

export function createProcessSignals(io: SocketServer, isMultiProcess: boolean): ProcessSignals {
    const localSignals = new EventEmitter();
    return {
        publish(topic, recordId) {
            localSignals.emit(topic, recordId);
            if (isMultiProcess) {
                io.serverSideEmit(topic, recordId);
            }
        },
        subscribe(topic, listener) {
            localSignals.on(topic, listener);
            io.on(topic, listener);
        },
    };
}
