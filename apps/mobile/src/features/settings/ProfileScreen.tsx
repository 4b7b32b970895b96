import type { Account } from "@kontor/client/api";
import type { ReactNode } from "react";

import { profileFormSchema } from "@kontor/client/auth";
import { useAccount, useUpdateProfile } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

import {
    FormScreen,
    MenuRow,
    PendingForm,
    Section,
    useSaveForm,
    useZodForm,
} from "../../components";
import { NameField } from "../auth";
import { PhotoEditor, PhotoEditorSkeleton } from "./PhotoEditor";

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const query = useAccount();
    if (query.data === undefined) {
        return (
            <PendingForm query={query} title={t("profile.title")}>
                <PhotoEditorSkeleton />
            </PendingForm>
        );
    }
    return <ProfileForm account={query.data} />;
}

function ProfileForm({ account: { member, org } }: { account: Account }): ReactNode {
    const { t } = useTranslation(["settings", "common", "auth", "people"]);
    const updateProfile = useUpdateProfile();
    const form = useZodForm(profileFormSchema, { displayName: member.displayName });
    const submit = useSaveForm(form, { saveValues: updateProfile.mutateAsync });
    return (
        <FormScreen submit={{ label: t("common:save"), ...submit }} title={t("profile.title")}>
            <PhotoEditor />
            <NameField
                control={form.control}
                name="displayName"
                onSubmitEditing={submit.onPress}
                returnKeyType="done"
            />
            <Section label={t("profile.account")}>
                <MenuRow
                    icon="mail-outline"
                    subtitle={member.email}
                    title={t("auth:email.label")}
                />
                <MenuRow
                    icon="business-outline"
                    subtitle={t(`people:role.${member.role}`)}
                    title={org.name}
                />
            </Section>
        </FormScreen>
    );
}
