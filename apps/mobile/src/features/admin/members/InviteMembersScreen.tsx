import type { ReactNode } from "react";

import { parseAddressList, useInviteMembers } from "@kontor/client/admin";
import { useAccount } from "@kontor/client/members";
import { InviteMembersBody, inviteMembersBodyEmailsMax } from "@kontor/client/schemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
    FormScreen,
    FormTextField,
    Section,
    SwitchRow,
    useDiscardGuard,
    useFormSubmit,
    useZodForm,
} from "../../../components";
import { InvitationResults } from "./InvitationResults";

const formSchema = z.object({
    addressList: z.string().trim().min(1),
    role: InviteMembersBody.shape.role,
});

export function InviteMembersScreen(): ReactNode {
    const { t } = useTranslation("admin");
    const domain = useAccount().data?.org.domain;
    const inviteMembers = useInviteMembers();
    const form = useZodForm(formSchema, { addressList: "", role: "member" });
    const { field: roleField } = useController({ control: form.control, name: "role" });
    useDiscardGuard(form.formState.isDirty && !inviteMembers.isSuccess);

    const submit = useFormSubmit(form, async ({ addressList, role }) => {
        const { emails, invalidEntries } = parseAddressList(addressList);
        if (invalidEntries.length > 0) {
            form.setError("addressList", {
                message: t("invite.invalidEntry", { entry: invalidEntries[0] }),
            });
        } else if (emails.length > inviteMembersBodyEmailsMax) {
            form.setError("addressList", {
                message: t("invite.tooMany", { limit: inviteMembersBodyEmailsMax }),
            });
        } else {
            await inviteMembers.mutateAsync({ emails, role });
        }
    });

    if (inviteMembers.isSuccess) {
        return <InvitationResults batch={inviteMembers.data} onEdit={inviteMembers.reset} />;
    }
    return (
        <FormScreen submit={{ label: t("invite.submit"), ...submit }} title={t("invite.title")}>
            <FormTextField
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                hint={t("invite.addressesHint")}
                inputClassName="max-h-60 min-h-32"
                inputMode="email"
                label={t("invite.addresses")}
                multiline
                name="addressList"
                placeholder={domain && t("invite.placeholder", { domain })}
            />
            <Section hint={t("invite.handOver")}>
                <SwitchRow
                    icon="shield-checkmark-outline"
                    onChange={(isAdmin) => roleField.onChange(isAdmin ? "admin" : "member")}
                    subtitle={t("role.summary")}
                    title={t("invite.asAdmin")}
                    value={roleField.value === "admin"}
                />
            </Section>
        </FormScreen>
    );
}
