import type { ReactNode } from "react";

import { useAccount } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

import { BarHeader, OfflineBanner, Screen, ScrollBody, Section } from "../../components";
import { AuditLogRow } from "./audit/AuditLogRow";
import { E2eDefaultRow } from "./E2eDefaultRow";
import { OrgKeySection } from "./key/OrgKeySection";
import { MembersRow } from "./members/MembersRow";
import { RetentionRow } from "./retention/RetentionRow";
import { SsoRow } from "./sso/SsoRow";

export function AdminScreen(): ReactNode {
    const { t } = useTranslation("admin");
    const org = useAccount().data?.org;
    return (
        <Screen>
            <BarHeader subtitle={org && `${org.name} · ${org.domain}`} title={t("title")} />
            <OfflineBanner />
            <ScrollBody>
                <OrgKeySection />
                <Section label={t("sections.people")}>
                    <MembersRow />
                    <SsoRow />
                </Section>
                <Section label={t("sections.policy")}>
                    <E2eDefaultRow />
                    <RetentionRow />
                    <AuditLogRow />
                </Section>
            </ScrollBody>
        </Screen>
    );
}
