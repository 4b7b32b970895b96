import type { ReactNode } from "react";

import { useAccount } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow, Section, useOpenMoreScreen } from "../../components";
import { AppLockSwitch } from "../app-lock";

export function SecuritySection(): ReactNode {
    const { t } = useTranslation("settings");
    const navigation = useNavigation();
    const openMoreScreen = useOpenMoreScreen();
    const { userId } = useSession();
    const { data: account } = useAccount();
    return (
        <Section label={t("security")}>
            <AppLockSwitch />
            {account?.hasPassword && (
                <MenuRow
                    icon="key-outline"
                    onPress={() => navigation.navigate("ChangePassword")}
                    title={t("password.title")}
                />
            )}
            <MenuRow
                icon="phone-portrait-outline"
                onPress={() => openMoreScreen({ params: { userId }, screen: "Devices" })}
                subtitle={t("devices.summary")}
                title={t("devices.title")}
            />
        </Section>
    );
}
