import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { PasteLinkForm } from "./PasteLinkForm";

export function PasteInvitationScreen(): ReactNode {
    const { t } = useTranslation("auth");
    const navigation = useNavigation();
    return (
        <PasteLinkForm
            errorMessage={t("invitation.invalidLink")}
            label={t("invitation.link")}
            message={t("invitation.pasteMessage")}
            onSubmit={({ serverUrl, token }) =>
                navigation.navigate("AcceptInvitation", { server: serverUrl, token })
            }
            overline={t("invitation.overline")}
            path="/invite"
            title={t("invitation.pasteTitle")}
        />
    );
}
