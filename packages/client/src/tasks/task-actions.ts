// These functions write to the outbox, so they work offline.
import type { Task } from "../api";
import type { SessionContext } from "../session";
import type { TaskEntry, TaskFields } from "./task-operations";

import { v4 as createUuid } from "uuid";

import { getQueueKey, listTaskEntries } from "./task-operations";
import { NEXT_TASK_STATUS } from "./task-rules";

export async function createTask(
    { outbox, userId }: SessionContext,
    fields: Partial<Pick<Task, "id" | "sourceMessage">> & TaskFields,
): Promise<Task> {
    const now = new Date().toISOString();
    const task = {
        ...fields,
        id: fields.id ?? createUuid(),
        creatorId: userId,
        sourceMessage: fields.sourceMessage ?? null,
        createdAt: now,
        updatedAt: now,
        completedAt: fields.status === "done" ? now : null,
    };
    await outbox.enqueue({
        kind: "task.create",
        payload: { task },
        queueKey: getQueueKey(task.id),
    });
    return task;
}

/** Sends `changes` together with the content of the task's refused changes, which it replaces. */
export async function updateTask(
    context: SessionContext,
    task: Task,
    changes: Partial<TaskFields>,
): Promise<void> {
    const refusedEntries = await listRefusedEntries(context, task.id);
    const refusedCreation = refusedEntries.find(({ kind }) => kind === "task.create");
    if (refusedCreation) {
        // The form cannot remove a sourceMessage in a channel that the member has left.
        const sourceMessage = refusedCreation.errorCode === "not_found" ? null : task.sourceMessage;
        await createTask(context, { ...task, ...changes, sourceMessage });
    } else {
        const refusedChanges: Partial<TaskFields> = {};
        for (const entry of refusedEntries) {
            if (entry.kind === "task.update") Object.assign(refusedChanges, entry.payload.changes);
        }
        delete refusedChanges.status;
        const allChanges = { ...refusedChanges, ...changes };
        if (Object.keys(allChanges).length > 0) await enqueueUpdate(context, task, allChanges);
    }
    for (const { id } of refusedEntries) await context.outbox.discard(id);
}

/** Moves `task` to its next status after `delayMs`. `undo` resolves false once the move is sent. */
export async function advanceTask(
    context: SessionContext,
    task: Task,
    delayMs: number,
): Promise<{ undo: () => Promise<boolean> }> {
    const changes = { status: NEXT_TASK_STATUS[task.status] };
    const entryId = await enqueueUpdate(context, task, changes, delayMs);
    return { undo: () => context.outbox.discard(entryId) };
}

export async function deleteTask(context: SessionContext, task: Task): Promise<void> {
    const queueKey = getQueueKey(task.id);
    await context.outbox.enqueue({ kind: "task.delete", payload: { task }, queueKey });
    await discardRefusedChanges(context, task.id);
}

export async function discardRefusedChanges(
    context: SessionContext,
    taskId: string,
): Promise<void> {
    for (const { id } of await listRefusedEntries(context, taskId))
        await context.outbox.discard(id);
}

async function enqueueUpdate(
    { database, outbox }: SessionContext,
    task: Task,
    changes: Partial<TaskFields>,
    delayMs?: number,
): Promise<string> {
    const entries = await listTaskEntries(database, task.id);
    return outbox.enqueue({
        kind: "task.update",
        payload: { changes, task },
        queueKey: getQueueKey(task.id),
        dependsOnId: entries.find(({ kind }) => kind === "task.create")?.id,
        delayMs,
    });
}

async function listRefusedEntries(
    { database }: SessionContext,
    taskId: string,
): Promise<TaskEntry[]> {
    return (await listTaskEntries(database, taskId)).filter(({ errorCode }) => errorCode !== null);
}
