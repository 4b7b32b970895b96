import type { ReactNode } from "react";

import { useMailbox, useSetMailSignature } from "@kontor/client/mail";
import { SetMailSignatureBody } from "@kontor/client/schemas";
import { useTranslation } from "react-i18next";

import { FormScreen, FormTextField, PendingForm, useSaveForm, useZodForm } from "../../components";

export function MailSignatureScreen(): ReactNode {
    const { t } = useTranslation("mail");
    const query = useMailbox();
    if (!query.data) return <PendingForm query={query} title={t("signature.title")} />;
    return <SignatureForm signature={query.data.signature} />;
}

function SignatureForm({ signature }: { signature: string }): ReactNode {
    const { t } = useTranslation(["mail", "common"]);
    const setSignature = useSetMailSignature();
    const form = useZodForm(SetMailSignatureBody, { signature });
    const submit = useSaveForm(form, {
        saveValues: (values) => setSignature.mutateAsync(values.signature),
    });
    return (
        <FormScreen submit={{ label: t("common:save"), ...submit }} title={t("signature.title")}>
            <FormTextField
                autoFocus
                control={form.control}
                hint={t("signature.hint")}
                inputClassName="min-h-36"
                isLabelHidden
                label={t("signature.title")}
                multiline
                name="signature"
            />
        </FormScreen>
    );
}
