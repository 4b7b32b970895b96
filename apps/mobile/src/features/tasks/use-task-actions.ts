import type { Task } from "@kontor/client/api";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { advanceTask, canChangeTask, deleteTask, NEXT_TASK_STATUS } from "@kontor/client/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SheetAction, UNDO_DURATION_MS, useConfirm, useToast } from "../../components";

const ADVANCE_ICONS = { done: "refresh", in_progress: "checkmark", todo: "play" } as const;

/** Undefined if the member may not change `task`. */
export function useTaskActions(
    task: Task,
    onDelete?: () => void,
): Record<"advance" | "delete" | "edit", SheetAction> | undefined {
    const { t } = useTranslation(["tasks", "common"]);
    const session = useSession();
    const member = useMember(session.userId);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { showToast } = useToast();

    async function advanceWithUndo(): Promise<void> {
        const { undo } = await advanceTask(session, task, UNDO_DURATION_MS);
        showToast(t("moved", { status: t(`status.${NEXT_TASK_STATUS[task.status]}`) }), {
            label: t("common:undo"),
            async onPress() {
                if (!(await undo())) showToast(t("alreadySent"));
            },
        });
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:delete"),
            message: t("delete.message"),
            title: t("delete.title"),
        });
        if (isConfirmed) {
            onDelete?.();
            await deleteTask(session, task);
        }
    }

    if (!member || !canChangeTask(task, member)) return undefined;
    return {
        advance: {
            icon: ADVANCE_ICONS[task.status],
            label: t(`advance.${task.status}`),
            onPress: advanceWithUndo,
        },
        delete: {
            icon: "trash-outline",
            isDestructive: true,
            label: t("common:delete"),
            onPress: confirmDeletion,
        },
        edit: {
            icon: "create-outline",
            label: t("common:edit"),
            onPress: () => navigation.navigate("EditTask", { taskId: task.id }),
        },
    };
}
