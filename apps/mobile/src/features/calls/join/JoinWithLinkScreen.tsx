import type { ReactNode } from "react";

import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { PasteLinkForm } from "../../auth";

export function JoinWithLinkScreen(): ReactNode {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    return (
        <PasteLinkForm
            errorMessage={t("link.invalid")}
            label={t("link.label")}
            message={t("link.message")}
            onSubmit={({ serverUrl, token }) =>
                navigation.dispatch(StackActions.replace("CallLink", { server: serverUrl, token }))
            }
            overline={t("link.overline")}
            path="/call"
            title={t("link.join")}
        />
    );
}
