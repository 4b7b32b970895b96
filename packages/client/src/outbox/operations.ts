import type { ClientErrorCode } from "../api";
import type { Database } from "../database";

/** Maps each operation kind to its JSON payload. A feature augments this interface. */
export interface OutboxOperations {}

export type OperationKind = keyof OutboxOperations;

interface EntryOfKind<Kind extends OperationKind> {
    /** The `operationId` by which the server recognises a replay. */
    id: string;
    kind: Kind;
    queueKey: string;
    payload: OutboxOperations[Kind];
    dependsOnId: string | null;
    /** The server's refusal, or `null` while the entry is queued. */
    errorCode: ClientErrorCode | null;
    /** Epoch milliseconds on the device clock; 0 if the entry has no delay. */
    notBefore: number;
    createdAt: string;
}

/** A union that `kind` discriminates. */
export type OutboxEntry<Kind extends OperationKind = OperationKind> = {
    [EachKind in Kind]: EntryOfKind<EachKind>;
}[Kind];

export interface NewOutboxEntry<Kind extends OperationKind> {
    id?: string;
    kind: Kind;
    /** Entries with the same key are sent one at a time, in the order of `enqueue`. */
    queueKey: string;
    payload: OutboxOperations[Kind];
    /** An entry that the server must accept first. Discarding it discards this one too. */
    dependsOnId?: string | null;
    /** The time during which `discard` can still undo the operation. */
    delayMs?: number;
}

export interface OutboxHandler<Kind extends OperationKind> {
    /**
     * Must be idempotent: an entry is sent again if the acknowledgement is lost.
     * `signal` aborts when the entry is discarded or the outbox stops.
     */
    send(entry: OutboxEntry<Kind>, signal: AbortSignal): Promise<unknown>;
    /** Reverts the entry's local effects, in the transaction that deletes it. */
    discard?(entry: OutboxEntry<Kind>, transaction: Database): Promise<unknown>;
}
