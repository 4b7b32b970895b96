import type { Database, DatabaseHandle } from "../database";
import type { Platform, Unsubscribe } from "../platform";
import type { Realtime } from "../realtime";
import type { NewOutboxEntry, OperationKind, OutboxHandler } from "./operations";
import type { OutboxRow } from "./repository";

import { combineSubscriptions } from "../platform";
import { createDispatcher } from "./dispatcher";
import { selectWithDependants } from "./queue-order";
import {
    deleteEntry,
    insertEntry,
    listOutboxRows,
    parseOutboxEntry,
    setErrorCode,
} from "./repository";

export interface Outbox {
    /** A service registers its handlers when it is created, before the outbox starts. */
    registerHandler<Kind extends OperationKind>(kind: Kind, handler: OutboxHandler<Kind>): void;
    /** Stores the entry and resolves its id. With `transaction`, it is sent after the commit. */
    enqueue<Kind extends OperationKind>(
        entry: NewOutboxEntry<Kind>,
        transaction?: Database,
    ): Promise<string>;
    /** Queues a failed entry again. */
    retry(id: string): Promise<void>;
    /** Deletes the entry and its dependants. Resolves `false` if it was already sent. */
    discard(id: string): Promise<boolean>;
    /** Sends entries until the returned function is called. */
    start(): Unsubscribe;
}

interface OutboxOptions extends Pick<DatabaseHandle, "database" | "onCommit"> {
    platform: Pick<Platform, "logger" | "network">;
    realtime: Pick<Realtime, "on" | "onConnect">;
}

export function createOutbox({ database, onCommit, platform, realtime }: OutboxOptions): Outbox {
    const handlers = new Map<string, OutboxHandler<OperationKind>>();
    const dispatcher = createDispatcher({
        database,
        platform,
        send: (entry, signal) => getHandler(entry).send(parseOutboxEntry(entry), signal),
    });

    function getHandler({ kind }: OutboxRow): OutboxHandler<OperationKind> {
        const handler = handlers.get(kind);
        if (!handler) throw new Error(`No outbox handler is registered for kind ${kind}`);
        return handler;
    }

    function deleteWithDependants(id: string): Promise<boolean> {
        return database.transaction().execute(async (transaction) => {
            const entries = await listOutboxRows(transaction);
            const discardedEntries = selectWithDependants(entries, (entry) => entry.id === id);
            for (const entry of discardedEntries.reverse()) {
                await deleteEntry(transaction, entry.id);
                await getHandler(entry).discard?.(parseOutboxEntry(entry), transaction);
            }
            return discardedEntries.length > 0;
        });
    }

    return {
        registerHandler(kind, handler) {
            handlers.set(kind, handler);
        },
        enqueue: (entry, transaction = database) => insertEntry(transaction, entry),
        retry: (id) => setErrorCode(database, id, null),
        discard: (id) => dispatcher.runWhileIdle(id, () => deleteWithDependants(id)),
        start() {
            dispatcher.start();
            return combineSubscriptions([
                dispatcher.stop,
                onCommit((tableNames) => {
                    if (tableNames.has("outbox")) dispatcher.dispatchEntries();
                }),
                realtime.onConnect(dispatcher.resetBackoff),
                realtime.on("byok:status", dispatcher.resetBackoff),
                platform.network.subscribe(dispatcher.resetBackoff),
            ]);
        },
    };
}
