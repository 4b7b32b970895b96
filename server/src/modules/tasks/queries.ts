import type { Caller } from "../../api/caller.ts";
import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { OrgCipher } from "./repository.ts";
import type { Task, TaskQuery } from "./schemas.ts";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { listChannelIds } from "../chat/index.ts";
import { searchRecords } from "../search/index.ts";
import { authorizeTaskAccess, findVisibleTask } from "./policy.ts";
import { listTaskKeys, loadTasks } from "./repository.ts";
import { taskCursorSchema } from "./schemas.ts";

export async function listTasks(
    context: ServerContext,
    caller: Caller,
    { cursor, filter, limit, query, status }: TaskQuery,
): Promise<Page<Task>> {
    const { database } = context;
    const { orgId, userId } = caller;
    const org = await getOrgCipher(context, caller);
    const scopeIds = [...new Set([orgId, ...(await listChannelIds(database, userId))])];
    const assigneeId = filter === "mine" ? userId : undefined;

    if (query !== undefined) {
        const index = { ...org, recordType: "task" } as const;
        return searchRecords(database, index, {
            cursor,
            getText: getSearchText,
            limit,
            loadItems: async (taskIds) =>
                (await loadTasks(database, org, taskIds))
                    .filter((task) => status === undefined || task.status === status)
                    .filter((task) => assigneeId === undefined || task.assigneeId === assigneeId),
            query,
            scopeIds,
        });
    }

    const after = parseCursor(taskCursorSchema, cursor);
    const taskFilter = { after, assigneeId, limit: limit + 1, orgId, scopeIds, status };
    const page = createPage(await listTaskKeys(database, taskFilter), limit, (key) => key);
    const taskIds = page.items.map(({ id }) => id);
    return { ...page, items: await loadTasks(database, org, taskIds) };
}

export async function getTask(context: ServerContext, caller: Caller, id: string): Promise<Task> {
    const org = await getOrgCipher(context, caller);
    return authorizeTaskAccess(caller, await findVisibleTask(context.database, org, caller, id));
}

export async function getOrgCipher(
    { keyRing }: ServerContext,
    { orgId }: Caller,
): Promise<OrgCipher> {
    return { cipher: await keyRing.getRecordCipher(orgId), orgId };
}

export function getSearchText({ description, title }: Task): string {
    return `${title} ${description}`;
}
