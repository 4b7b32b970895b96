import type { Page } from "../../api/pagination.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { SearchQuery } from "../search/index.ts";
import type { OrgCipher, TaskFilter } from "./repository.ts";
import type { Task } from "./schemas.ts";

import { createRecordLister, indexRecords, searchRecords } from "../search/index.ts";
import { loadTasks } from "./repository.ts";

/** The index stores these values. */
export const STATUS_TAGS = { done: 3, in_progress: 2, todo: 1 } as const;

/** The assignee is a scope too, so that a search of their tasks reads no others. */
export function indexTasks(transaction: Transaction, org: OrgCipher, tasks: Task[]): Promise<void> {
    const records = tasks.map((task) => ({
        id: task.id,
        scopeIds: [getScopeId(org, task), ...(task.assigneeId === null ? [] : [task.assigneeId])],
        sortTime: new Date(task.updatedAt),
        tag: STATUS_TAGS[task.status],
        text: getSearchText(task),
    }));
    return indexRecords(transaction, { ...org, recordType: "task" }, records);
}

export function searchTasks(
    database: Database,
    org: OrgCipher,
    { assigneeId, scopeIds, status }: TaskFilter,
    query: SearchQuery,
): Promise<Page<Task>> {
    const index = { ...org, recordType: "task" } as const;
    return searchRecords(query, {
        listCandidates: createRecordLister(
            database,
            index,
            assigneeId ? [assigneeId] : scopeIds,
            status && STATUS_TAGS[status],
        ),
        loadItems: async (taskIds) =>
            (await loadTasks(database, org, taskIds))
                .filter((task) => scopeIds.includes(getScopeId(org, task)))
                .filter((task) => assigneeId === undefined || task.assigneeId === assigneeId)
                .filter((task) => status === undefined || task.status === status),
        getText: getSearchText,
    });
}

function getScopeId({ orgId }: OrgCipher, { channelId }: Task): string {
    return channelId ?? orgId;
}

function getSearchText({ description, title }: Task): string {
    return `${title} ${description}`;
}
