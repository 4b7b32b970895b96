import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { OrgCipher } from "./repository.ts";
import type { NewTask, Task, TaskChange, TaskResult } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { getOrgRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { authorizeMessageAccess, getChannelRoom } from "../chat/index.ts";
import { notifyMember } from "../notifications/index.ts";
import { claimOperation } from "../operations/index.ts";
import { removeRecords } from "../search/index.ts";
import {
    assertAudience,
    assertStatusChange,
    authorizeTaskChange,
    findVisibleTask,
} from "./policy.ts";
import { getOrgCipher } from "./queries.ts";
import { insertTaskRow, lockTask, updateTaskRow } from "./repository.ts";
import { indexTasks } from "./search.ts";

interface Revision {
    previous: Task | null;
    task: Task;
}

export function createTask(
    context: ServerContext,
    caller: Caller,
    { id = randomUUID(), operationId = id, sourceMessageId, ...fields }: NewTask,
): Promise<TaskResult> {
    return saveTask(context, caller, { id, operationId }, async (transaction) => {
        const message = sourceMessageId
            ? await authorizeMessageAccess(transaction, caller, sourceMessageId)
            : null;
        const now = context.clock.now().toISOString();
        const task: Task = {
            assigneeId: null,
            channelId: null,
            description: "",
            dueDate: null,
            status: "todo",
            ...fields,
            id,
            creatorId: caller.userId,
            sourceMessage: message && {
                id: message.id,
                channelId: message.channelId,
                parentId: message.parentId,
            },
            createdAt: now,
            updatedAt: now,
            completedAt: fields.status === "done" ? now : null,
        };
        return { previous: null, task };
    });
}

/** Changes only the given fields, so that concurrent edits of different fields both apply. */
export function updateTask(
    context: ServerContext,
    caller: Caller,
    id: string,
    { operationId = randomUUID(), ...fields }: TaskChange,
): Promise<TaskResult> {
    return saveTask(context, caller, { id, operationId }, async (transaction, org) => {
        const previous = await lockTaskForChange(transaction, org, caller, id);
        const task = { ...previous, ...fields, updatedAt: context.clock.now().toISOString() };
        assertStatusChange(previous.status, task.status);
        task.completedAt = task.status === "done" ? (previous.completedAt ?? task.updatedAt) : null;
        return { previous, task };
    });
}

export async function deleteTask(
    context: ServerContext,
    caller: Caller,
    id: string,
): Promise<void> {
    const org = await getOrgCipher(context, caller);
    const deletedTask = await context.database.transaction().execute(async (transaction) => {
        const task = await lockTaskForChange(transaction, org, caller, id);
        await transaction.deleteFrom("tasks").where("id", "=", id).execute();
        await removeRecords(transaction, { ...org, recordType: "task" }, [id]);
        return task;
    });
    invalidateLists(context, caller, [deletedTask]);
}

/** Stores the result of `createRevision`, unless `operationId` was applied before. */
async function saveTask(
    context: ServerContext,
    caller: Caller,
    { id, operationId }: { id: string; operationId: string },
    createRevision: (transaction: Transaction, org: OrgCipher) => Promise<Revision>,
): Promise<TaskResult> {
    const org = await getOrgCipher(context, caller);
    const revision = await context.database.transaction().execute(async (transaction) => {
        if (!(await claimOperation(transaction, caller, operationId))) {
            return null;
        }
        const { previous, task } = await createRevision(transaction, org);
        await assertAudience(transaction, caller, task, previous);
        await (previous ? updateTaskRow : insertTaskRow)(transaction, org, task);
        await indexTasks(transaction, org, [task]);
        const newAssigneeId = task.assigneeId === previous?.assigneeId ? null : task.assigneeId;
        if (newAssigneeId !== null) {
            const entry = {
                action: "task.assign",
                subjectId: newAssigneeId,
                targetId: id,
            } as const;
            await appendAuditEntry(context, transaction, caller, entry);
        }
        return { newAssigneeId, previous, task };
    });
    if (revision === null) {
        return { task: await findVisibleTask(context.database, org, caller, id) };
    }

    const { newAssigneeId, previous, task } = revision;
    invalidateLists(context, caller, [task, previous ?? task]);
    if (newAssigneeId !== null) {
        notifyMember(context, newAssigneeId, {
            actorId: caller.userId,
            kind: "task",
            targetId: id,
        });
    }
    return { task };
}

async function lockTaskForChange(
    transaction: Transaction,
    org: OrgCipher,
    caller: Caller,
    id: string,
): Promise<Task> {
    await lockTask(transaction, id);
    return authorizeTaskChange(caller, await findVisibleTask(transaction, org, caller, id));
}

function invalidateLists({ realtime }: ServerContext, { orgId }: Caller, tasks: Task[]): void {
    const rooms = tasks.map(({ channelId }) =>
        channelId === null ? getOrgRoom(orgId) : getChannelRoom(channelId),
    );
    realtime.invalidateResource(rooms, "tasks");
}
