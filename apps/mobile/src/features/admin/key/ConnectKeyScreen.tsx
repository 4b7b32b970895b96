import type { ReactNode } from "react";

import { keyFormSchema, useConnectOrgKey } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import {
    Button,
    FactList,
    FormScreen,
    Section,
    useSaveForm,
    useZodForm,
} from "../../../components";
import { SettingField } from "../SettingField";
import { FIELD_BY_ERROR_CODE } from "./error-fields";

const OUTAGE_EFFECTS = [
    { icon: "pause-circle-outline", name: "files", tone: "warning" },
    { icon: "time-outline", name: "text", tone: "warning" },
    { icon: "checkmark-circle-outline", name: "unaffected", tone: "success" },
    { icon: "alert-circle-outline", name: "loss", tone: "accent" },
] as const;

export function ConnectKeyScreen(): ReactNode {
    const { t } = useTranslation("orgKey");
    const form = useZodForm(keyFormSchema, { keyRef: "", serviceUrl: "", token: "" });
    const submit = useSaveForm(form, {
        fieldByCode: { ...FIELD_BY_ERROR_CODE, key_unusable: "keyRef" },
        saveValues: useConnectOrgKey().mutateAsync,
        successMessage: t("connect.done"),
    });
    return (
        <FormScreen title={t("connect.title")}>
            <SettingField
                control={form.control}
                inputMode="url"
                label={t("fields.serviceUrl")}
                name="serviceUrl"
                onSubmitEditing={() => form.setFocus("keyRef")}
                placeholder="https://vault.example.org:8200"
            />
            <SettingField
                control={form.control}
                label={t("fields.keyRef")}
                name="keyRef"
                onSubmitEditing={() => form.setFocus("token")}
                placeholder="transit/keys/kontor"
            />
            {/* The return key only closes the keyboard, which hides the effects of an outage. */}
            <SettingField
                control={form.control}
                hint={t("fields.tokenHint")}
                label={t("fields.token")}
                name="token"
                returnKeyType="done"
                secureTextEntry
            />
            <OutageEffects />
            <Button hasBrackets label={t("connect.submit")} {...submit} />
        </FormScreen>
    );
}

function OutageEffects(): ReactNode {
    const { t } = useTranslation("orgKey");
    return (
        <Section label={t("effects.title")}>
            <FactList
                facts={OUTAGE_EFFECTS.map(({ name, ...effect }) => ({
                    ...effect,
                    text: t(`effects.${name}`),
                }))}
            />
        </Section>
    );
}
