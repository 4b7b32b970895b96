import type { Task } from "@kontor/client/api";

import { addDays, toDay } from "@kontor/client/calendar";
import { isOverdue } from "@kontor/client/tasks";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";

export function useDueText(task: Task): { text: string; tone?: "accent" } {
    const { t } = useTranslation("tasks");
    const { formatDate } = useFormats();
    const { completedAt, dueDate } = task;
    const today = toDay(new Date());

    if (completedAt !== null) {
        const day = toDay(new Date(completedAt));
        if (day === today) return { text: t("done.today") };
        if (day === addDays(today, -1)) return { text: t("done.yesterday") };
        return { text: t("done.onDate", { date: formatDate(day) }) };
    }
    if (dueDate === null) return { text: t("due.none") };
    if (isOverdue(task, today))
        return { text: t("due.overdue", { date: formatDate(dueDate) }), tone: "accent" };
    if (dueDate === today) return { text: t("due.today") };
    if (dueDate === addDays(today, 1)) return { text: t("due.tomorrow") };
    return { text: t("due.onDate", { date: formatDate(dueDate) }) };
}
