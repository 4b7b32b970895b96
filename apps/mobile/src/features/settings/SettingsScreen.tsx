import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { BarHeader, OfflineBanner, Screen, ScrollBody, Text } from "../../components";
import { usePlatform } from "../../platform";
import { DeviceSyncSection } from "../calendar";
import { MailSettingsSection } from "../mail";
import { NotificationsSection } from "../notifications";
import { AppearanceSection } from "./AppearanceSection";
import { ExportSection } from "./export/ExportSection";
import { ProfileRow } from "./ProfileRow";
import { SecuritySection } from "./SecuritySection";
import { SignOutSection } from "./SignOutSection";

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const { appVersion } = usePlatform();
    return (
        <Screen>
            <BarHeader title={t("title")} />
            <OfflineBanner />
            <ScrollBody>
                <ProfileRow />
                <NotificationsSection />
                <AppearanceSection />
                <DeviceSyncSection />
                <MailSettingsSection />
                <SecuritySection />
                <ExportSection />
                <SignOutSection />
                <Text className="text-center" selectable variant="metadata">
                    {t("appVersion", { version: appVersion })}
                </Text>
            </ScrollBody>
        </Screen>
    );
}
