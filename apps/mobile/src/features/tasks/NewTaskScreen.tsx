import type { Task } from "@kontor/client/api";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { TaskStatus } from "@kontor/client/api";
import { useSession } from "@kontor/client/session";
import { createTask } from "@kontor/client/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "../../components";
import { TaskForm } from "./TaskForm";

type TaskDraft = Pick<Task, "description" | "sourceMessage" | "title">;

export function NewTaskScreen({ route }: StaticScreenProps<TaskDraft | undefined>): ReactNode {
    const { t } = useTranslation("tasks");
    const session = useSession();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { description = "", sourceMessage = null, title = "" } = route.params ?? {};
    return (
        <TaskForm
            initialValues={{
                assigneeId: session.userId,
                channelId: sourceMessage?.channelId ?? null,
                description,
                dueDate: null,
                status: "todo",
                title,
            }}
            onSave={async (values) => {
                const { id: taskId } = await createTask(session, { ...values, sourceMessage });
                showToast(t("created"), {
                    label: t("open"),
                    onPress: () => navigation.navigate("TaskDetails", { taskId }),
                });
            }}
            statuses={Object.values(TaskStatus)}
            title={t("newTask")}
        />
    );
}
