import type { TaskView } from "@kontor/client/tasks";
import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useIsOnline, useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, ListRow, Span, SwipeRow } from "../../components";
import { getFirstName, MemberAvatar } from "../people";
import { STATUS_ICONS } from "./status-icons";
import { useDueText } from "./use-due-text";
import { useTaskActions } from "./use-task-actions";

export function TaskRow({ view }: { view: TaskView }): ReactNode {
    const { t } = useTranslation("tasks");
    const navigation = useNavigation();
    const { task } = view;
    const actions = useTaskActions(task);
    const subtitleProps = useSubtitle(view);
    const { icon, tone } = STATUS_ICONS[task.status];

    return (
        <SwipeRow
            leadingAction={actions?.advance}
            menuActions={actions && [actions.edit, actions.delete]}
            onPress={() => navigation.navigate("TaskDetails", { taskId: task.id })}
            title={task.title}
        >
            {(rowProps) => (
                <View>
                    <ListRow
                        isHighlighted={view.errorCode !== null}
                        leading={<View className="w-[22px]" />}
                        numberOfLines={2}

                        title={
                            task.status === "done" ? (
                                <Span className="line-through" tone="muted">
                                    {task.title}
                                </Span>
                            ) : (
                                task.title
                            )
                        }
                        trailing={
                            task.assigneeId !== null && (
                                <MemberAvatar id={task.assigneeId} size={26} />
                            )
                        }
                        {...subtitleProps}
                        {...rowProps}
                    />
                    {/* A sibling of the row, because a button must not contain another. */}
                    <View className="absolute bottom-0 left-0.5 top-0 w-11 items-center justify-center">
                        {actions ? (
                            <IconButton {...actions.advance} icon={icon} tone={tone} />
                        ) : (
                            <Icon
                                label={t(`status.${task.status}`)}
                                name={icon}
                                size={22}
                                tone={tone}
                            />
                        )}
                    </View>
                </View>
            )}
        </SwipeRow>
    );
}

function useSubtitle({ errorCode, isQueued, task }: TaskView): {
    subtitle: string;
    subtitleTone?: "accent";
} {
    const { t } = useTranslation("tasks");
    const { userId } = useSession();
    const isOnline = useIsOnline();
    const creator = useMember(task.creatorId);
    const due = useDueText(task);

    if (errorCode !== null) return { subtitle: t("refusal.short"), subtitleTone: "accent" };
    const parts = [due.text];
    if (isQueued && !isOnline) parts.push(t("queued"));
    else if (creator && creator.id !== userId)
        parts.push(t("from", { name: getFirstName(creator.displayName) }));
    return { subtitle: parts.join(" · "), subtitleTone: due.tone };
}
