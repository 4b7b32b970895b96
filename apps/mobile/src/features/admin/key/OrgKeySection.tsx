import type { ReactNode } from "react";

import { useOrgKey } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MenuRow, Section, Skeleton, useOpenMoreScreen } from "../../../components";
import { useErrorText } from "../../../i18n";
import { OrgKeyCard } from "./OrgKeyCard";

export function OrgKeySection(): ReactNode {
    const { t } = useTranslation(["orgKey", "common"]);
    const getErrorText = useErrorText();
    const openMoreScreen = useOpenMoreScreen();
    const { data: orgKey, error } = useOrgKey();
    const openKeyScreen = (): void => openMoreScreen({ screen: "OrgKey" });
    return (
        <Section label={t("title")}>
            {orgKey && <OrgKeyCard onManage={openKeyScreen} orgKey={orgKey} />}
            {!orgKey && error && (
                <MenuRow
                    icon="key-outline"
                    numberOfLines={0}
                    onPress={openKeyScreen}
                    subtitle={getErrorText(error)}
                    title={t("status.unknown")}
                />
            )}
            {!orgKey && !error && (
                <View accessible aria-label={t("common:loading")} role="progressbar">
                    <Skeleton className="h-[164px] rounded-row" />
                </View>
            )}
        </Section>
    );
}
