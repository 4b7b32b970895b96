export { createTaskDraft } from "./message-draft";
export { createTaskService } from "./service";
export {
    advanceTask,
    createTask,
    deleteTask,
    discardRefusedChanges,
    updateTask,
} from "./task-actions";
export type { TaskFields, TaskView } from "./task-operations";
export {
    canChangeTask,
    getChangedFields,
    isOverdue,
    NEXT_TASK_STATUS,
    taskFormSchema,
} from "./task-rules";
export { useTask, useTasks } from "./use-tasks";
