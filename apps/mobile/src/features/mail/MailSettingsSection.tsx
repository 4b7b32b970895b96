import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow, Section } from "../../components";

export function MailSettingsSection(): ReactNode {
    const { t } = useTranslation("mail");
    const navigation = useNavigation();
    return (
        <Section label={t("title")}>
            <MenuRow
                icon="create-outline"
                onPress={() => navigation.navigate("MailSignature")}
                title={t("signature.title")}
            />
        </Section>
    );
}
