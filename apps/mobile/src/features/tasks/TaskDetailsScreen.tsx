import type { TaskView } from "@kontor/client/tasks";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useMembersById } from "@kontor/client/members";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
    BarHeader,
    Button,
    IconButton,
    LinkedText,
    MenuRow,
    OfflineBanner,
    Screen,
    ScrollBody,
    Section,
    StatusBadge,
    Text,
} from "../../components";
import { MemberAvatar } from "../people";
import { RefusalCard } from "./RefusalCard";
import { SourceMessageRow } from "./SourceMessageRow";
import { STATUS_ICONS } from "./status-icons";
import { TaskLoader } from "./TaskLoader";
import { useAudiences } from "./use-audiences";
import { useDueText } from "./use-due-text";
import { useTaskActions } from "./use-task-actions";

export function TaskDetailsScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactNode {
    return (
        <TaskLoader taskId={route.params.taskId}>{(view) => <TaskDetails {...view} />}</TaskLoader>
    );
}

function TaskDetails({ errorCode, task }: TaskView): ReactNode {
    const { t } = useTranslation("tasks");
    const navigation = useNavigation();
    const actions = useTaskActions(task, () => navigation.goBack());
    const audience = useAudiences().find(({ value }) => value === task.channelId);
    const due = useDueText(task);

    return (
        <Screen>
            <BarHeader
                actions={
                    actions && (
                        <>
                            <IconButton {...actions.edit} />
                            <IconButton {...actions.delete} />
                        </>
                    )
                }
                title={t("task")}
            />
            <OfflineBanner message={t("offline")} />
            <ScrollBody>
                {errorCode !== null && <RefusalCard errorCode={errorCode} task={task} />}
                <View className="gap-3">
                    <Text role="heading" selectable variant="heading">
                        {task.title}
                    </Text>
                    <View className="flex-row flex-wrap gap-2">
                        <StatusBadge
                            label={t(`status.${task.status}`)}
                            {...STATUS_ICONS[task.status]}
                        />
                        <StatusBadge
                            icon="calendar-clear-outline"
                            label={due.text}
                            tone={due.tone}
                        />
                    </View>
                    {task.description.trim() !== "" && <LinkedText text={task.description} />}
                </View>
                {actions && <Button {...actions.advance} />}
                <Section>
                    <MemberRow label={t("assignee.title")} userId={task.assigneeId} />
                    <MemberRow label={t("creator")} userId={task.creatorId} />
                    {audience && (
                        <MenuRow
                            icon="eye-outline"
                            subtitle={audience.label}
                            title={t("audience.title")}
                        />
                    )}
                    {task.sourceMessage && <SourceMessageRow {...task.sourceMessage} />}
                </Section>
            </ScrollBody>
        </Screen>
    );
}

function MemberRow({ label, userId }: { label: string; userId: string | null }): ReactNode {
    const { t } = useTranslation("tasks");
    const membersById = useMembersById();
    if (userId === null)
        return <MenuRow icon="person-outline" subtitle={t("assignee.none")} title={label} />;
    return (
        <MenuRow
            leading={<MemberAvatar id={userId} />}
            subtitle={membersById.get(userId)?.displayName}
            title={label}
        />
    );
}
