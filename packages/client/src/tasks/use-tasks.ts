import type { UseQueryResult } from "@tanstack/react-query";

import type { Task } from "../api";
import type { PagedList } from "../session";
import type { TaskFilter } from "./task-list";
import type { TaskEntry, TaskView } from "./task-operations";

import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { getErrorCode } from "../api";
import { useLocalQuery, usePagedList, useSession } from "../session";
import { findCachedTask, getDetailsKey, getListKey } from "./task-cache";
import { buildTaskList } from "./task-list";
import { applyTaskEntries, listTaskEntries } from "./task-operations";

/** Until the server answers a status filter or a search, it is applied to the unfiltered list. */
export function useTasks(filter: TaskFilter): {
    query: PagedList<Task>;
    views: TaskView[] | undefined;
} {
    const { userId } = useSession();
    const entries = useLocalEntries().data ?? [];
    const query = useTaskPages(filter);
    const unfilteredQuery = useTaskPages({ filter: filter.filter });
    const tasks = query.data ?? unfilteredQuery.data;
    const isSearchResult = query.data !== undefined;
    const views = buildTaskList({ entries, filter, isSearchResult, tasks: tasks ?? [], userId });
    // A search page can be empty and still have a successor.
    const isSearching = views.length === 0 && query.hasNextPage;
    useEffect(() => {
        if (isSearching && !query.isError) query.loadMore();
    });
    const isKnown = views.length > 0 || isSearchResult || (tasks !== undefined && query.isError);
    return { query, views: isKnown && !isSearching ? views : undefined };
}

/** `view` is undefined while loading, and null if the member sees no such task. */
export function useTask(
    taskId: string,
): Pick<UseQueryResult, "error" | "refetch"> & { view: TaskView | null | undefined } {
    const { api, queryClient } = useSession();
    const entries = useLocalEntries().data;
    const { data, error, refetch } = useQuery({
        queryKey: getDetailsKey(taskId),
        queryFn: async () => (await api.getTask(taskId)).data,
        initialData: () => findCachedTask(queryClient, taskId),
        staleTime: 0,
        gcTime: 0,
    });
    const isMissing = error !== null && getErrorCode(error) === "not_found";
    const tasks = data && !isMissing ? [data] : [];
    const view = entries && applyTaskEntries(tasks, entries).get(taskId);
    return { error, refetch, view: entries && !view && isMissing ? null : view };
}

function useTaskPages(filter: TaskFilter): PagedList<Task> {
    const { api } = useSession();
    return usePagedList({
        queryKey: getListKey(filter),
        fetchPage: (cursor) => api.listTasks({ ...filter, cursor }),
        gcTime: filter.query === undefined ? Infinity : 0,
    });
}

function useLocalEntries(): UseQueryResult<TaskEntry[]> {
    return useLocalQuery({
        queryKey: ["task-entries"],
        tables: ["outbox"],
        query: listTaskEntries,
    });
}
