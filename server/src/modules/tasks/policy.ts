import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";
import type { OrgCipher } from "./repository.ts";
import type { Task, TaskStatus } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { listChannelIds } from "../chat/index.ts";
import { assertActiveMembers } from "../members/index.ts";
import { loadTasks } from "./repository.ts";

const NEXT_STATUS = { todo: "in_progress", in_progress: "done", done: "todo" } as const;

/** The role admin does not reveal the tasks of other members' channels. */
export async function findVisibleTask(
    database: Database,
    org: OrgCipher,
    caller: Caller,
    taskId: string,
): Promise<Task | null> {
    const [task] = await loadTasks(database, org, [taskId]);
    return task && (await isInScope(database, caller.userId, task)) ? task : null;
}

/** `task` is the result of `findVisibleTask`. */
export function authorizeTaskAccess(caller: Caller, task: Task | null): Task {
    if (task === null) {
        throw new ApiError("not_found", `id is not a task that userId ${caller.userId} sees`);
    }
    return task;
}

export function authorizeTaskChange(caller: Caller, visibleTask: Task | null): Task {
    const task = authorizeTaskAccess(caller, visibleTask);
    if (caller.role !== "admin" && ![task.creatorId, task.assigneeId].includes(caller.userId)) {
        throw new ApiError(
            "forbidden",
            `taskId ${task.id} requires its creator, assignee or an admin`,
        );
    }
    return task;
}

export function assertStatusChange(status: TaskStatus, nextStatus: TaskStatus): void {
    if (nextStatus !== status && nextStatus !== NEXT_STATUS[status]) {
        throw new ApiError("invalid_status_change", `status ${status} cannot become ${nextStatus}`);
    }
}

/** Checks a new or changed channel and assignee. Both the caller and the assignee must see `task`. */
export async function assertAudience(
    database: Database,
    caller: Caller,
    task: Task,
    previous: Task | null,
): Promise<void> {
    const { assigneeId, channelId } = task;
    if (assigneeId === previous?.assigneeId && channelId === previous.channelId) {
        return;
    }
    if (!(await isInScope(database, caller.userId, task))) {
        throw new ApiError("not_found", "channelId is not a channel of the caller");
    }
    if (assigneeId !== null) {
        await assertActiveMembers(database, caller.orgId, [assigneeId]);
        if (!(await isInScope(database, assigneeId, task))) {
            throw new ApiError(
                "assignee_not_in_channel",
                `assigneeId ${assigneeId} is not in channelId`,
            );
        }
    }
}

async function isInScope(
    database: Database,
    userId: string,
    { channelId }: Task,
): Promise<boolean> {
    return channelId === null || (await listChannelIds(database, userId)).includes(channelId);
}
