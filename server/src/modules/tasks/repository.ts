import type { Database, Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { Task, TaskCursor, TaskStatus } from "./schemas.ts";

import { sql } from "kysely";

import { ApiError } from "../../api/api-error.ts";
import { createOpaqueLimit } from "../../database/ordered-scan.ts";

export interface OrgCipher {
    cipher: RecordCipher;
    orgId: string;
}

export interface TaskFilter {
    assigneeId: string | undefined;
    /** The org and the channels whose tasks the caller sees. */
    scopeIds: string[];
    status: TaskStatus | undefined;
}

export async function loadTasks(
    database: Database,
    { cipher, orgId }: OrgCipher,
    taskIds: string[],
): Promise<Task[]> {
    const rows = await database
        .selectFrom("tasks")
        .selectAll()
        .select(
            sql<Task["sourceMessage"]>`(
                SELECT json_build_object('id', id, 'channelId', channel_id, 'parentId', parent_id)
                FROM messages WHERE id = tasks.source_message_id
            )`.as("sourceMessage"),
        )
        .where("orgId", "=", orgId)
        .where("id", "=", sql<string>`any(${taskIds})`)
        .orderBy(sql`status, sort_value, id`)
        .execute();
    return rows.map((row) => ({
        id: row.id,
        title: cipher.decryptDisplayText(`${row.id}:title`, row.encryptedTitle),
        description: cipher.decryptDisplayText(`${row.id}:description`, row.encryptedDescription),
        creatorId: row.creatorId,
        assigneeId: row.assigneeId,
        channelId: row.channelId,
        dueDate: row.dueDate,
        status: row.status,
        sourceMessage: row.sourceMessage,
        createdAt: row.createdAt.toISOString(),
        updatedAt: row.updatedAt.toISOString(),
        completedAt: row.completedAt?.toISOString() ?? null,
    }));
}

export async function listTaskKeys(
    database: Database,
    orgId: string,
    { assigneeId, scopeIds, status }: TaskFilter,
    { after, limit }: { after: TaskCursor | null; limit: number },
): Promise<TaskCursor[]> {
    let query = database
        .selectFrom("tasks")
        .select(["status", "sortValue", "id"])
        .where("orgId", "=", orgId)
        .orderBy(sql`status, sort_value, id`)
        .limit(createOpaqueLimit(limit));
    if (status) {
        query = query.where("status", "=", status);
    }
    if (after) {
        query = query.where(
            sql<boolean>`(status, sort_value, id) > (${after.status}, ${after.sortValue}, ${after.id})`,
        );
    }
    if (assigneeId) {
        return query
            .where("assigneeId", "=", assigneeId)
            .where("scopeId", "=", sql<string>`any(${scopeIds})`)
            .execute();
    }
    // One bounded index scan per scope, so that the tasks of other channels cost nothing.
    const { rows } = await sql<TaskCursor>`
        SELECT page.*
        FROM unnest(${scopeIds}::uuid[]) AS scopes (visible_id),
            LATERAL ${query.where("scopeId", "=", sql<string>`visible_id`)} AS page
        ORDER BY status, sort_value, id
        LIMIT ${limit}
    `.execute(database);
    return rows;
}

export async function lockTask(transaction: Transaction, taskId: string): Promise<void> {
    await transaction
        .selectFrom("tasks")
        .select("id")
        .where("id", "=", taskId)
        .forUpdate()
        .execute();
}

export async function insertTaskRow(
    transaction: Transaction,
    org: OrgCipher,
    task: Task,
): Promise<void> {
    await transaction
        .insertInto("tasks")
        .values(toRow(org, task))
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirstOrThrow(() => new ApiError("id_conflict", `taskId ${task.id} is in use`));
}

export async function updateTaskRow(
    transaction: Transaction,
    org: OrgCipher,
    task: Task,
): Promise<void> {
    await transaction
        .updateTable("tasks")
        .set(toRow(org, task))
        .where("id", "=", task.id)
        .execute();
}

function toRow({ cipher, orgId }: OrgCipher, task: Task) {
    return {
        id: task.id,
        orgId,
        channelId: task.channelId,
        creatorId: task.creatorId,
        assigneeId: task.assigneeId,
        sourceMessageId: task.sourceMessage?.id ?? null,
        encryptedTitle: cipher.encryptText(`${task.id}:title`, task.title),
        encryptedDescription: cipher.encryptText(`${task.id}:description`, task.description),
        status: task.status,
        dueDate: task.dueDate,
        sortValue: getSortValue(task),
        createdAt: new Date(task.createdAt),
        updatedAt: new Date(task.updatedAt),
        completedAt: task.completedAt === null ? null : new Date(task.completedAt),
    };
}

/** Open tasks come by due date, then those without one, newest first. Done tasks come latest first. */
function getSortValue({ completedAt, createdAt, dueDate }: Task): number {
    if (completedAt !== null) {
        return -Date.parse(completedAt);
    }
    return dueDate === null ? Number.MAX_SAFE_INTEGER - Date.parse(createdAt) : Date.parse(dueDate);
}
