import type { Caller } from "../../api/caller.ts";
import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { OrgCipher } from "./repository.ts";
import type { Task, TaskQuery } from "./schemas.ts";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { listChannelIds } from "../chat/index.ts";
import { authorizeTaskAccess, findVisibleTask } from "./policy.ts";
import { listTaskKeys, loadTasks } from "./repository.ts";
import { taskCursorSchema } from "./schemas.ts";
import { searchTasks } from "./search.ts";

export async function listTasks(
    context: ServerContext,
    caller: Caller,
    { cursor, filter, limit, query, status }: TaskQuery,
): Promise<Page<Task>> {
    const { database } = context;
    const { orgId, userId } = caller;
    const org = await getOrgCipher(context, caller);
    const taskFilter = {
        assigneeId: filter === "mine" ? userId : undefined,
        scopeIds: [...new Set([orgId, ...(await listChannelIds(database, userId))])],
        status,
    };
    if (query !== undefined) {
        return searchTasks(database, org, taskFilter, { cursor, limit, query });
    }

    const after = parseCursor(taskCursorSchema, cursor);
    const keys = await listTaskKeys(database, orgId, taskFilter, { after, limit: limit + 1 });
    const page = createPage(keys, limit, (key) => key);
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
