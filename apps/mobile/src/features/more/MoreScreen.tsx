import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import {
    IconButton,
    MenuRow,
    OfflineBanner,
    Screen,
    ScrollBody,
    Section,
    TitleHeader,
    useOpenMoreScreen,
} from "../../components";
import { MailMenuRow } from "../mail";
import { ProfileRow } from "../settings";
import { TasksMenuRow } from "../tasks";

export function MoreScreen(): ReactNode {
    const { t } = useTranslation(["more", "settings", "admin", "search"]);
    const openMoreScreen = useOpenMoreScreen();
    const member = useMember(useSession().userId);
    return (
        <Screen>
            <TitleHeader
                actions={
                    <IconButton
                        icon="search-outline"
                        iconSize={24}
                        label={t("search:placeholder")}
                        onPress={() => openMoreScreen({ screen: "Search" })}
                    />
                }
                title={t("title")}
            />
            <OfflineBanner />
            <ScrollBody className="pt-2">
                <ProfileRow />
                <Section label={t("work")}>
                    <TasksMenuRow />
                    <MailMenuRow />
                </Section>
                <Section label={t("account")}>
                    <MenuRow
                        icon="settings-outline"
                        onPress={() => openMoreScreen({ screen: "Settings" })}
                        subtitle={t("settingsSummary")}
                        title={t("settings:title")}
                    />
                </Section>
                {member?.role === "admin" && (
                    <Section label={t("organisation")}>
                        <MenuRow
                            icon="shield-checkmark-outline"
                            onPress={() => openMoreScreen({ screen: "Admin" })}
                            subtitle={t("adminSummary")}
                            title={t("admin:title")}
                        />
                    </Section>
                )}
            </ScrollBody>
        </Screen>
    );
}
