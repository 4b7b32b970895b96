import type { AuditFilter } from "@kontor/client/admin";
import type { AuditEntry } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useAuditEntries, useExportAuditLog } from "@kontor/client/admin";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    EmptyState,
    IconButton,
    List,
    OfflineBanner,
    Screen,
    SectionLabel,
} from "../../../components";
import { useFormats } from "../../../i18n";
import { usePlatform } from "../../../platform";
import { AuditEntryRow } from "./AuditEntryRow";
import { AuditEntrySheet } from "./AuditEntrySheet";
import { AuditFilterBar } from "./AuditFilterBar";
import { VerificationStatus } from "./VerificationStatus";

export function AuditLogScreen(): ReactNode {
    const { t } = useTranslation("audit");
    const { formatDay } = useFormats();
    const { csvExport } = usePlatform();
    const [filter, setFilter] = useState<AuditFilter>({});
    const [selectedEntry, setSelectedEntry] = useState<AuditEntry>();
    const entries = useAuditEntries(filter);
    const exportAuditLog = useExportAuditLog();
    const emptyStateKey = Object.values(filter).some(Boolean) ? "noMatches" : "empty";

    async function shareExport(): Promise<void> {
        const csv = await exportAuditLog.mutateAsync(filter);
        await csvExport.shareFile(`audit-log-${dayjs().format("YYYY-MM-DD")}.csv`, csv);
    }

    function renderEntry(entry: AuditEntry, index: number): ReactNode {
        const previousEntry = entries.data?.[index - 1];
        const startsDay = !previousEntry || !dayjs(entry.at).isSame(previousEntry.at, "day");
        return (
            <>
                {startsDay && <SectionLabel className="pb-2" label={formatDay(entry.at)} />}
                <AuditEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />
            </>
        );
    }

    return (
        <Screen>
            <BarHeader
                actions={
                    <IconButton icon="download-outline" label={t("export")} onPress={shareExport} />
                }
                title={t("title")}
            />
            <OfflineBanner />
            <AuditFilterBar onChange={setFilter} value={filter} />
            <List
                empty={
                    <EmptyState
                        icon="receipt-outline"
                        message={t(`${emptyStateKey}.message`)}
                        title={t(`${emptyStateKey}.title`)}
                    />
                }
                getKey={(entry) => entry.id}
                header={<VerificationStatus />}
                items={entries.data}
                query={entries}
                renderItem={renderEntry}
            />
            {selectedEntry && (
                <AuditEntrySheet
                    entry={selectedEntry}
                    onClose={() => setSelectedEntry(undefined)}
                />
            )}
        </Screen>
    );
}
