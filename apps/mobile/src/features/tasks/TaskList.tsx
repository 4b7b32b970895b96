import type { TaskStatus } from "@kontor/client/api";
import type { TaskView } from "@kontor/client/tasks";
import type { ReactNode } from "react";

import { useTasks } from "@kontor/client/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, List, SectionLabel } from "../../components";
import { TaskRow } from "./TaskRow";

/** A status stands for the heading of its section. */
type ListItem = TaskStatus | TaskView;

interface TaskListProps {
    filter: "mine" | "team";
    query: string | undefined;
    status: TaskStatus | undefined;
}

export function TaskList({ filter, query, status }: TaskListProps): ReactNode {
    const { t } = useTranslation("tasks");
    const navigation = useNavigation();
    const { query: pages, views } = useTasks({ filter, query, status });
    const items = views?.flatMap((view, index): ListItem[] =>
        view.task.status === views[index - 1]?.task.status ? [view] : [view.task.status, view],
    );

    function countTasks(sectionStatus: TaskStatus): number | undefined {
        const isPartial = pages.hasNextPage && views?.at(-1)?.task.status === sectionStatus;
        return isPartial
            ? undefined
            : views?.filter(({ task }) => task.status === sectionStatus).length;
    }

    return (
        <List
            empty={
                <EmptyState
                    action={{ label: t("newTask"), onPress: () => navigation.navigate("NewTask") }}
                    icon="checkbox-outline"
                    message={t(`empty.${filter}`)}
                    title={t("empty.title")}
                />
            }
            getItemType={(item) => typeof item}
            getKey={(item) => (typeof item === "string" ? item : item.task.id)}
            isFiltered={query !== undefined || status !== undefined}
            items={items}
            query={pages}
            renderItem={(item) =>
                typeof item === "string" ? (
                    <SectionLabel count={countTasks(item)} label={t(`status.${item}`)} />
                ) : (
                    <TaskRow view={item} />
                )
            }
        />
    );
}
