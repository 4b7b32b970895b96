import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { MenuRow, Section, useOpenMoreScreen } from "../../components";
import { DeliveryBanner } from "./DeliveryBanner";

export function NotificationsSection(): ReactNode {
    const { t } = useTranslation("notifications");
    const openMoreScreen = useOpenMoreScreen();
    return (
        <Section label={t("settings.section")}>
            <MenuRow
                icon="notifications-outline"
                onPress={() => openMoreScreen({ screen: "NotificationSettings" })}
                subtitle={t("settings.summary")}
                title={t("settings.title")}
            />
            <DeliveryBanner />
        </Section>
    );
}
