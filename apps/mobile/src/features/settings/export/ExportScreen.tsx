import type { ReactNode } from "react";

import { useLatestExport } from "@kontor/client/personal-data";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    FactList,
    OfflineBanner,
    QueryFallback,
    Screen,
    ScrollBody,
    Section,
} from "../../../components";
import { ArchiveSection } from "./ArchiveSection";
import { EncryptedMessagesSection } from "./EncryptedMessagesSection";

const CONTENTS = [
    { icon: "chatbubbles-outline", name: "chat" },
    { icon: "videocam-outline", name: "calls" },
    { icon: "folder-outline", name: "drive" },
    { icon: "calendar-outline", name: "calendar" },
    { icon: "checkbox-outline", name: "tasks" },
    { icon: "mail-outline", name: "mail" },
    { icon: "person-outline", name: "account" },
] as const;

export function ExportScreen(): ReactNode {
    const { t } = useTranslation("privacy");
    const query = useLatestExport();
    return (
        <Screen>
            <BarHeader title={t("export.title")} />
            <OfflineBanner />
            {query.data === undefined ? (
                <QueryFallback query={query} />
            ) : (
                <ScrollBody>
                    <ArchiveSection latestExport={query.data} />
                    <Section label={t("export.contentsLabel")}>
                        <FactList
                            facts={CONTENTS.map(({ icon, name }) => ({
                                icon,
                                text: t(`export.contents.${name}`),
                            }))}
                        />
                    </Section>
                    <EncryptedMessagesSection />
                </ScrollBody>
            )}
        </Screen>
    );
}
