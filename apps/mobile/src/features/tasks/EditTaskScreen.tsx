import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { getChangedFields, NEXT_TASK_STATUS, updateTask } from "@kontor/client/tasks";
import { useTranslation } from "react-i18next";

import { TaskForm } from "./TaskForm";
import { TaskLoader } from "./TaskLoader";

export function EditTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactNode {
    const { t } = useTranslation("tasks");
    const session = useSession();
    return (
        <TaskLoader isFrozen taskId={route.params.taskId}>
            {({ task }) => (
                <TaskForm
                    initialValues={task}
                    onSave={(values) => updateTask(session, task, getChangedFields(task, values))}
                    statuses={[task.status, NEXT_TASK_STATUS[task.status]]}
                    title={t("editTask")}
                />
            )}
        </TaskLoader>
    );
}
