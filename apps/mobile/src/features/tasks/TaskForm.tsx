import type { TaskStatus } from "@kontor/client/api";
import type { TaskFields } from "@kontor/client/tasks";
import type { ReactNode } from "react";

import { useChannelMemberIds } from "@kontor/client/chat";
import { taskFormSchema } from "@kontor/client/tasks";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
    DateRow,
    FieldError,
    FormScreen,
    FormTextField,
    OptionRow,
    Section,
    useSaveForm,
    useZodForm,
} from "../../components";
import { AssigneeRow } from "./AssigneeRow";
import { AudienceRow } from "./AudienceRow";

interface TaskFormProps {
    initialValues: TaskFields;
    onSave: (values: TaskFields) => Promise<void>;
    statuses: TaskStatus[];
    title: string;
}

export function TaskForm({ initialValues, onSave, statuses, title }: TaskFormProps): ReactNode {
    const { t } = useTranslation(["tasks", "common", "errors"]);
    const form = useZodForm(taskFormSchema, initialValues);
    const { control } = form;
    const { onChange: setAssigneeId, value: assigneeId } = useController({
        control,
        name: "assigneeId",
    }).field;
    const { onChange: setChannelId, value: channelId } = useController({
        control,
        name: "channelId",
    }).field;
    const { onChange: setDueDate, value: dueDate } = useController({
        control,
        name: "dueDate",
    }).field;
    const { onChange: setStatus, value: status } = useController({ control, name: "status" }).field;
    const { data: memberIds } = useChannelMemberIds(channelId ?? "");
    const isAssigneeExcluded =
        channelId !== null && assigneeId !== null && memberIds?.includes(assigneeId) === false;
    const submit = useSaveForm(form, { saveValues: onSave });

    return (
        <FormScreen
            offlineMessage={t("offline")}
            submit={{ isDisabled: isAssigneeExcluded, label: t("common:save"), ...submit }}
            title={title}
        >
            <FormTextField
                autoFocus={initialValues.title === ""}
                control={control}
                label={t("form.title")}
                name="title"
                onSubmitEditing={() => form.setFocus("description")}
                returnKeyType="next"
            />
            <FormTextField
                control={control}
                label={t("form.description")}
                multiline
                name="description"
            />
            <Section label={t("form.who")}>
                <AssigneeRow onChange={setAssigneeId} value={assigneeId} />
                <FieldError
                    message={isAssigneeExcluded ? t("errors:assignee_not_in_channel") : null}
                />
                <AudienceRow onChange={setChannelId} value={channelId} />
            </Section>
            <Section label={t("form.progress")}>
                <DateRow
                    icon="calendar-clear-outline"
                    onChange={setDueDate}
                    placeholder={t("due.add")}
                    title={t("due.title")}
                    value={dueDate}
                />
                <OptionRow
                    icon="contrast"
                    onChange={setStatus}
                    options={statuses.map((value) => ({ label: t(`status.${value}`), value }))}
                    title={t("status.title")}
                    value={status}
                />
            </Section>
        </FormScreen>
    );
}
