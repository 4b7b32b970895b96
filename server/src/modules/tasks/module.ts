import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { createPageSchema } from "../../api/pagination.ts";
import { idParamsSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { createTaskDataHandler } from "./personal-data.ts";
import { getTask, listTasks } from "./queries.ts";
import {
    newTaskSchema,
    taskChangeSchema,
    taskQuerySchema,
    taskResultSchema,
    taskSchema,
} from "./schemas.ts";
import { createTask, deleteTask, updateTask } from "./service.ts";

export function createTasksModule(context: ServerContext): ServerModule {
    return {
        personalData: createTaskDataHandler(context),
        routes: [
            defineRoute({
                operationId: "listTasks",
                method: "get",
                path: "/tasks",
                summary: "List or search the tasks that the caller sees",
                access: "member",
                input: { query: taskQuerySchema },
                output: createPageSchema(taskSchema, "TaskPage"),
                handle: ({ caller, query }) => listTasks(context, caller, query),
            }),
            defineRoute({
                operationId: "getTask",
                method: "get",
                path: "/tasks/:id",
                summary: "Get a task",
                access: "member",
                input: { params: idParamsSchema },
                output: taskSchema,
                handle: ({ caller, params }) => getTask(context, caller, params.id),
            }),
            defineRoute({
                operationId: "createTask",
                method: "post",
                path: "/tasks",
                summary: "Create a task",
                access: "member",
                input: { body: newTaskSchema },
                output: taskResultSchema,
                handle: ({ body, caller }) => createTask(context, caller, body),
            }),
            defineRoute({
                operationId: "updateTask",
                method: "patch",
                path: "/tasks/:id",
                summary: "Change the given fields of a task",
                access: "member",
                input: { params: idParamsSchema, body: taskChangeSchema },
                output: taskResultSchema,
                handle: ({ body, caller, params }) => updateTask(context, caller, params.id, body),
            }),
            defineRoute({
                operationId: "deleteTask",
                method: "delete",
                path: "/tasks/:id",
                summary: "Delete a task",
                access: "member",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => deleteTask(context, caller, params.id),
            }),
        ],
    };
}
