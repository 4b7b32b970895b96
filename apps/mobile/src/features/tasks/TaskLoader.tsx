import type { TaskView } from "@kontor/client/tasks";
import type { ReactNode } from "react";

import { useTask } from "@kontor/client/tasks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, QueryFallback, Screen } from "../../components";

interface TaskLoaderProps {
    children: (view: TaskView) => ReactNode;
    /** Keeps the first result, so that an open form outlasts the task's deletion. */
    isFrozen?: boolean;
    taskId: string;
}

/** Renders a screen of its own until the task is available. */
export function TaskLoader({ children, isFrozen = false, taskId }: TaskLoaderProps): ReactNode {
    const { t } = useTranslation("tasks");
    const query = useTask(taskId);
    const [frozenView, setFrozenView] = useState<TaskView>();
    const view = frozenView ?? query.view;
    if (isFrozen && view && !frozenView) setFrozenView(view);

    if (view) return children(view);
    return (
        <Screen>
            <BarHeader title={t("task")} />
            {view === undefined && <QueryFallback query={query} skeleton="details" />}
            {view === null && (
                <EmptyState
                    icon="checkbox-outline"
                    message={t("missing.message")}
                    title={t("missing.title")}
                />
            )}
        </Screen>
    );
}
