import type { ReactNode } from "react";

import { toDay } from "@kontor/client/calendar";
import { isOverdue, useTasks } from "@kontor/client/tasks";
import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../components";

export function TasksMenuRow(): ReactNode {
    const { t } = useTranslation("tasks");
    const openMoreScreen = useOpenMoreScreen();
    const { views = [] } = useTasks({ filter: "mine" });
    const count = views.filter(({ task }) => isOverdue(task, toDay(new Date()))).length;
    return (
        <MenuRow
            icon="checkbox-outline"
            onPress={() => openMoreScreen({ screen: "Tasks" })}
            subtitle={count > 0 ? t("overdueCount", { count }) : t("summary")}
            subtitleTone={count > 0 ? "accent" : undefined}
            title={t("title")}
        />
    );
}
