import type { StaticScreenProps } from "@react-navigation/native";

import { getFileExtension } from "@kontor/client/files";
import { RenameDriveItemBody } from "@kontor/client/schemas";
import { useSession } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen, FormTextField, useSaveForm, useZodForm } from "../../../components";

const nameFormSchema = z
    .object({ name: z.string().normalize("NFC").trim() })
    .pipe(RenameDriveItemBody);

interface NameFormProps {
    initialName?: string;
    onSave: (name: string) => Promise<void>;
    submitLabel: string;
    title: string;
}

export function NewFolderScreen({
    route,
}: StaticScreenProps<{ parentId: string | null }>): ReactNode {
    const { t } = useTranslation(["drive", "common"]);
    const { drive } = useSession().services;
    return (
        <NameForm
            onSave={(name) => drive.createFolder(name, route.params.parentId)}
            submitLabel={t("common:create")}
            title={t("newFolder")}
        />
    );
}

export function RenameItemScreen({
    route,
}: StaticScreenProps<{ itemId: string; name: string }>): ReactNode {
    const { t } = useTranslation(["drive", "common"]);
    const { drive } = useSession().services;
    return (
        <NameForm
            initialName={route.params.name}
            onSave={(name) => drive.renameItem(route.params.itemId, name)}
            submitLabel={t("common:save")}
            title={t("actions.rename")}
        />
    );
}

function NameForm({ initialName = "", onSave, submitLabel, title }: NameFormProps): ReactNode {
    const { t } = useTranslation("drive");

    const form = useZodForm(nameFormSchema, { name: initialName });
    const submit = useSaveForm(form, {
        fieldByCode: { name_taken: "name" },
        saveValues: ({ name }) => onSave(name),
    });
    // The first focus selects the name without its extension.
    const [hasFocused, setHasFocused] = useState(false);
    const stemLength =
        getFileExtension(initialName) === "" ? initialName.length : initialName.lastIndexOf(".");
    return (
        <FormScreen submit={{ label: submitLabel, ...submit }} title={title}>
            <FormTextField
                autoCorrect={false}
                autoFocus
                control={form.control}
                label={t("name")}
                name="name"
                onFocus={() => setHasFocused(true)}
                onSubmitEditing={submit.onPress}
                returnKeyType="done"
                selection={hasFocused ? undefined : { end: stemLength, start: 0 }}
            />
        </FormScreen>
    );
}
