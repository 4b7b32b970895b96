import type { ClientErrorCode, Task } from "../api";
import type { Database } from "../database";
import type { OutboxEntry } from "../outbox";

import { listOutboxEntries } from "../outbox";

export type TaskFields = Pick<
    Task,
    "assigneeId" | "channelId" | "description" | "dueDate" | "status" | "title"
>;

declare module "../outbox/operations" {
    /** `task` is the state that the member saw, which shows the task if no cached list has it. */
    interface OutboxOperations {
        "task.create": { task: Task };
        "task.update": { task: Task; changes: Partial<TaskFields> };
        "task.delete": { task: Task };
    }
}

export type TaskEntry = OutboxEntry<"task.create" | "task.delete" | "task.update">;

/** A task with the member's unsent changes applied. */
export interface TaskView {
    task: Task;
    isQueued: boolean;
    /** The code of the first change that the server refused. */
    errorCode: ClientErrorCode | null;
}

export function getQueueKey(taskId: string): string {
    return `task:${taskId}`;
}

export async function listTaskEntries(database: Database, taskId?: string): Promise<TaskEntry[]> {
    const entries = await listOutboxEntries(database, { queueKey: taskId && getQueueKey(taskId) });
    return entries.filter((entry): entry is TaskEntry => entry.kind.startsWith("task."));
}

/** A refused change keeps its content on display, but does not move or delete the task. */
export function applyTaskEntries(tasks: Task[], entries: TaskEntry[]): Map<string, TaskView> {
    const views = new Map<string, TaskView>(
        tasks.map((task) => [task.id, { errorCode: null, isQueued: false, task }]),
    );
    for (const entry of entries) {
        const { id } = entry.payload.task;
        const view = views.get(id);
        let task = view?.task ?? entry.payload.task;
        if (entry.kind === "task.update") {
            const { status: requestedStatus = task.status, ...content } = entry.payload.changes;
            const status = entry.errorCode === null ? requestedStatus : task.status;
            const completedAt = status === "done" ? (task.completedAt ?? entry.createdAt) : null;
            task = { ...task, ...content, completedAt, status };
        }
        const errorCode = view?.errorCode ?? entry.errorCode;
        if (entry.kind === "task.delete" && entry.errorCode === null) views.delete(id);
        else views.set(id, { errorCode, isQueued: errorCode === null, task });
    }
    return views;
}
