import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, Section } from "../../../components";

export function EraseSection({ userId }: { userId: string }): ReactNode {
    const { t } = useTranslation("privacy");
    const navigation = useNavigation();
    return (
        <Section hint={t("erasure.hint")}>
            <Button
                icon="trash-outline"
                label={t("erasure.title")}
                onPress={() => navigation.navigate("EraseMember", { userId })}
                variant="destructive"
            />
        </Section>
    );
}
