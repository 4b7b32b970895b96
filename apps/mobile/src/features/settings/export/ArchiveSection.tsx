import type { MemberExport } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useStartExport } from "@kontor/client/personal-data";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Card, ProgressBar, Section, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { AttachmentCard } from "../../files";
import { useOpenFile } from "../../viewer";

export function ArchiveSection({ latestExport }: { latestExport: MemberExport | null }): ReactNode {
    const { t } = useTranslation("privacy");
    const { formatDate } = useFormats();
    const openFile = useOpenFile();
    const startExport = useStartExport();

    if (latestExport?.status === "running") {
        return <ExportProgress progressPercent={latestExport.progressPercent} />;
    }
    if (latestExport?.archive) {
        const { archive: file, expiresAt } = latestExport;
        return (
            <Section
                hint={t("export.expiry", { date: formatDate(expiresAt) })}
                label={t("export.ready")}
            >
                <AttachmentCard file={file} />
                <Button
                    icon="download-outline"
                    label={t("export.download")}
                    onPress={() => openFile({ file })}
                />
                <Button
                    label={t("export.restart")}
                    onPress={() => startExport.mutateAsync()}
                    variant="secondary"
                />
            </Section>
        );
    }
    return (
        <View className="gap-4">
            <Text>{t("export.introduction")}</Text>
            {latestExport?.status === "failed" && (
                <Banner
                    className="rounded-input"
                    icon="alert-circle-outline"
                    message={t("export.failed")}
                    tone="accent"
                />
            )}
            <Button
                hasBrackets
                label={t("export.start")}
                onPress={() => startExport.mutateAsync()}
            />
        </View>
    );
}

function ExportProgress({ progressPercent }: { progressPercent: number }): ReactNode {
    const { t } = useTranslation("privacy");
    return (
        <Card className="gap-3 p-4">
            <View className="flex-row items-center justify-between gap-3">
                <Text className="shrink" variant="rowTitle">
                    {t("export.running")}
                </Text>
                <Text variant="caption">{t("export.percent", { percent: progressPercent })}</Text>
            </View>
            <ProgressBar label={t("export.running")} progress={progressPercent / 100} />
            <Text variant="caption">{t("export.runningHint")}</Text>
        </Card>
    );
}
