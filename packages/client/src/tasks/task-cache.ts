import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import type { Task, TaskPage } from "../api";
import type { TaskFilter } from "./task-list";

type CachedList = InfiniteData<TaskPage>;

const LISTS_KEY = ["tasks", "list"];

export function getListKey(filter: TaskFilter): QueryKey {
    return filter.query === undefined ? [...LISTS_KEY, filter] : ["tasks", "search", filter];
}

export function getDetailsKey(taskId: string): QueryKey {
    return ["tasks", "details", taskId];
}

export function findCachedTask(queryClient: QueryClient, taskId: string): Task | undefined {
    return queryClient
        .getQueriesData<CachedList>({ queryKey: LISTS_KEY })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .filter(({ id }) => id === taskId)
        .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))[0];
}

/**
 * Writes an accepted change to the cache, so that it stays visible when its outbox entry is gone.
 * The task goes into every list, because `buildTaskList` filters and sorts. Null removes it.
 */
export function storeTask(queryClient: QueryClient, taskId: string, task: Task | null): void {
    function updatePage(page: TaskPage, pageIndex: number): TaskPage {
        const items = page.items.filter(({ id }) => id !== taskId);
        return { ...page, items: task && pageIndex === 0 ? [task, ...items] : items };
    }

    queryClient.setQueriesData<CachedList>(
        { queryKey: LISTS_KEY },
        (list) => list && { ...list, pages: list.pages.map(updatePage) },
    );
    if (task) queryClient.setQueriesData({ queryKey: getDetailsKey(taskId) }, task);
    invalidateTasks(queryClient);
}

export function invalidateTasks(queryClient: QueryClient): void {
    void queryClient.invalidateQueries({ queryKey: ["tasks"] });
}
