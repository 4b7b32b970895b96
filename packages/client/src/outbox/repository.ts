import type { Selectable } from "kysely";

import type { ClientErrorCode } from "../api";
import type { Database, LocalTables } from "../database";
import type { NewOutboxEntry, OperationKind, OutboxEntry } from "./operations";

import { v4 as createUuid } from "uuid";

export type OutboxRow = Selectable<LocalTables["outbox"]>;

interface OutboxFilter {
    queueKey?: string;
}

export async function insertEntry<Kind extends OperationKind>(
    database: Database,
    { id = createUuid(), kind, queueKey, payload, dependsOnId, delayMs }: NewOutboxEntry<Kind>,
): Promise<string> {
    await database
        .insertInto("outbox")
        .values({
            id,
            kind,
            queueKey,
            payload: JSON.stringify(payload),
            dependsOnId,
            notBefore: delayMs === undefined ? 0 : Date.now() + delayMs,
            createdAt: new Date().toISOString(),
        })
        .execute();
    return id;
}

export function listOutboxRows(
    database: Database,
    { queueKey }: OutboxFilter = {},
): Promise<OutboxRow[]> {
    let query = database.selectFrom("outbox").selectAll().orderBy("position");
    if (queueKey !== undefined) query = query.where("queueKey", "=", queueKey);
    return query.execute();
}

/** Lists queued and failed entries, oldest first. */
export async function listOutboxEntries(
    database: Database,
    filter?: OutboxFilter,
): Promise<OutboxEntry[]> {
    return (await listOutboxRows(database, filter)).map(parseOutboxEntry);
}

export async function countOutboxEntries(database: Database): Promise<number> {
    const { entryCount } = await database
        .selectFrom("outbox")
        .select(({ fn }) => fn.countAll<number>().as("entryCount"))
        .executeTakeFirstOrThrow();
    return entryCount;
}

export async function setErrorCode(
    database: Database,
    id: string,
    errorCode: ClientErrorCode | null,
): Promise<void> {
    await database.updateTable("outbox").set({ errorCode }).where("id", "=", id).execute();
}

export async function deleteEntry(database: Database, id: string): Promise<void> {
    await database.deleteFrom("outbox").where("id", "=", id).execute();
}

/** `insertEntry` is the only writer, so `payload` has the type that belongs to `kind`. */
export function parseOutboxEntry(row: OutboxRow): OutboxEntry {
    const payload: unknown = JSON.parse(row.payload);
    return { ...row, payload } as OutboxEntry;
}
