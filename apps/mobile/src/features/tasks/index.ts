import { modalScreenOptions } from "../../components";
import { EditTaskScreen } from "./EditTaskScreen";
import { NewTaskScreen } from "./NewTaskScreen";
import { TaskDetailsScreen } from "./TaskDetailsScreen";
import { TasksScreen } from "./TasksScreen";

export { TaskRow } from "./TaskRow";
export { TasksMenuRow } from "./TasksMenuRow";
export { useCreateTaskAction } from "./use-create-task-action";

export const taskMoreScreens = {
    Tasks: { linking: "tasks", screen: TasksScreen },
};

export const taskScreens = {
    EditTask: {
        linking: "tasks/:taskId/edit",
        options: modalScreenOptions,
        screen: EditTaskScreen,
    },
    NewTask: { options: modalScreenOptions, screen: NewTaskScreen },
    TaskDetails: { linking: "tasks/:taskId", screen: TaskDetailsScreen },
};
