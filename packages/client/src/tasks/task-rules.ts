import type { Member, Task, TaskStatus } from "../api";
import type { TaskFields } from "./task-operations";

import { z } from "zod";

import { CreateTaskBody } from "../schemas";

export const NEXT_TASK_STATUS: Record<TaskStatus, TaskStatus> = {
    todo: "in_progress",
    in_progress: "done",
    done: "todo",
};

export const taskFormSchema = CreateTaskBody.pick({
    assigneeId: true,
    channelId: true,
    description: true,
    dueDate: true,
    status: true,
})
    .required()
    .extend({ title: z.string().normalize("NFC").trim().pipe(CreateTaskBody.shape.title) });

export function canChangeTask(task: Task, { id, role }: Pick<Member, "id" | "role">): boolean {
    return role === "admin" || task.creatorId === id || task.assigneeId === id;
}

/** `today` is a date as YYYY-MM-DD. */
export function isOverdue({ dueDate, status }: Task, today: string): boolean {
    return status !== "done" && dueDate !== null && dueDate < today;
}

/** Sending only these keeps another member's concurrent edit of the other fields. */
export function getChangedFields(task: TaskFields, values: TaskFields): Partial<TaskFields> {
    const names = taskFormSchema.keyof().options.filter((name) => values[name] !== task[name]);
    return Object.fromEntries(names.map((name) => [name, values[name]]));
}
