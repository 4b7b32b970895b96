import { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { idSchema, textSchema, timestampSchema } from "../../api/schemas.ts";
import { searchQuerySchema } from "../search/index.ts";

const MAX_TASK_TITLE_LENGTH = 200;
const MAX_TASK_DESCRIPTION_LENGTH = 16_000;

const taskStatusSchema = z.enum(["todo", "in_progress", "done"]).meta({ id: "TaskStatus" });

const taskFieldsSchema = z.object({
    title: textSchema.min(1).max(MAX_TASK_TITLE_LENGTH),
    description: textSchema.max(MAX_TASK_DESCRIPTION_LENGTH),
    assigneeId: idSchema.nullable(),
    channelId: idSchema.nullable().describe("Limits the task to the members of this channel"),
    // PostgreSQL has no year 0.
    dueDate: z.iso
        .date()
        .refine((date) => date >= "0001")
        .nullable(),
    status: taskStatusSchema,
});

export const taskSchema = taskFieldsSchema
    .extend({
        id: idSchema,
        creatorId: idSchema,
        sourceMessage: z
            .object({ id: idSchema, channelId: idSchema, parentId: idSchema.nullable() })
            .nullable(),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
        completedAt: timestampSchema.nullable(),
    })
    .meta({ id: "Task" });

export const taskChangeSchema = taskFieldsSchema.partial().extend({
    operationId: idSchema.optional().describe("A repeated operationId changes nothing"),
});

export const newTaskSchema = taskChangeSchema.extend({
    id: idSchema.optional(),
    title: taskFieldsSchema.shape.title,
    sourceMessageId: idSchema.optional(),
});

export const taskResultSchema = z
    .object({ task: taskSchema.nullable().describe("Null if the caller no longer sees the task") })
    .meta({ id: "TaskState" });

export const taskQuerySchema = pageQuerySchema.extend({
    filter: z.enum(["mine", "team"]).default("team"),
    status: taskStatusSchema.optional(),
    query: searchQuerySchema.shape.query.optional(),
});

export const taskCursorSchema = z.object({
    status: taskStatusSchema,
    sortValue: z.int(),
    id: idSchema,
});

export type NewTask = z.output<typeof newTaskSchema>;
export type Task = z.output<typeof taskSchema>;
export type TaskChange = z.output<typeof taskChangeSchema>;
export type TaskCursor = z.output<typeof taskCursorSchema>;
export type TaskQuery = z.output<typeof taskQuerySchema>;
export type TaskResult = z.output<typeof taskResultSchema>;
export type TaskStatus = z.output<typeof taskStatusSchema>;
