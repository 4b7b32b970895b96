import type { ReactNode } from "react";

import { selectServer } from "@kontor/client/auth";
import { normalizeServerUrl, useClient, useServerUrl } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen, FormTextField, useSaveForm, useZodForm } from "../../components";
import { formatServerUrl } from "./format-server-url";

export function ChangeServerScreen(): ReactNode {
    const { t } = useTranslation(["auth", "common"]);
    const client = useClient();
    const form = useZodForm(
        z.object({
            serverUrl: z
                .string()
                .transform(normalizeServerUrl)
                .pipe(z.string(t("server.invalid"))),
        }),
        { serverUrl: formatServerUrl(useServerUrl()) },
    );
    const submit = useSaveForm(form, {
        fieldByCode: { network_error: "serverUrl", timeout: "serverUrl" },
        saveValues: ({ serverUrl }) => selectServer(client, serverUrl),
    });
    return (
        <FormScreen submit={{ label: t("common:save"), ...submit }} title={t("server.title")}>
            <FormTextField
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                hint={t("server.hint")}
                inputMode="url"
                label={t("server.address")}
                name="serverUrl"
                onSubmitEditing={submit.onPress}
                returnKeyType="done"
                selectTextOnFocus
            />
        </FormScreen>
    );
}
