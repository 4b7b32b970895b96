import type { ReactNode } from "react";

import { useMemberSearch } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../../components";

export function MembersRow(): ReactNode {
    const { t } = useTranslation("admin");
    const openMoreScreen = useOpenMoreScreen();
    const activeCount = useMemberSearch("", "active").length;
    const invitedCount = useMemberSearch("", "invited").length;
    const summaryParts = [
        activeCount > 0 && t("members.activeCount", { count: activeCount }),
        invitedCount > 0 && t("members.invitedCount", { count: invitedCount }),
    ];
    return (
        <MenuRow
            icon="people-outline"
            onPress={() => openMoreScreen({ screen: "Members" })}
            subtitle={summaryParts.filter(Boolean).join(" · ")}
            title={t("members.title")}
        />
    );
}
