import type { ListTasksParams, Task, TaskStatus } from "../api";
import type { TaskEntry, TaskView } from "./task-operations";

import { containsWords } from "../text";
import { applyTaskEntries } from "./task-operations";

const STATUS_ORDER: TaskStatus[] = ["in_progress", "todo", "done"];

export type TaskFilter = Pick<ListTasksParams, "filter" | "query" | "status">;

interface TaskListInput {
    entries: TaskEntry[];
    filter: TaskFilter;
    /** Whether `tasks` is the server's answer to `filter.query`, which is then not checked again. */
    isSearchResult: boolean;
    tasks: Task[];
    userId: string;
}

/** Applies the unsent changes, then the server's filter and order. Refused changes always show. */
export function buildTaskList(input: TaskListInput): TaskView[] {
    const { entries, isSearchResult, tasks, userId } = input;
    const { filter, query, status } = input.filter;
    const foundIds = new Set(isSearchResult ? tasks.map(({ id }) => id) : []);

    function matchesFilter(task: Task): boolean {
        return (
            (filter !== "mine" || task.assigneeId === userId) &&
            (status === undefined || task.status === status) &&
            (query === undefined ||
                foundIds.has(task.id) ||
                containsWords(`${task.title} ${task.description}`, query))
        );
    }

    return [...applyTaskEntries(tasks, entries).values()]
        .filter(({ errorCode, task }) => errorCode !== null || matchesFilter(task))
        .sort((left, right) => compareTasks(left.task, right.task));
}

function compareTasks(left: Task, right: Task): number {
    if (left.status !== right.status) {
        return STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status);
    }
    if (left.completedAt !== null && right.completedAt !== null) {
        return Date.parse(right.completedAt) - Date.parse(left.completedAt);
    }
    if (left.dueDate === right.dueDate) {
        return Date.parse(right.createdAt) - Date.parse(left.createdAt);
    }
    return getDueTime(left) - getDueTime(right);
}

function getDueTime({ dueDate }: Task): number {
    return dueDate === null ? Infinity : Date.parse(dueDate);
}
