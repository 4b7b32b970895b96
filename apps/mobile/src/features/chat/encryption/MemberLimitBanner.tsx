import type { ReactNode } from "react";

import { MAX_E2E_CHANNEL_MEMBER_COUNT } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components";

export function MemberLimitBanner({ memberCount }: { memberCount: number }): ReactNode {
    const { t } = useTranslation("errors");
    return (
        memberCount >= MAX_E2E_CHANNEL_MEMBER_COUNT && (
            <Banner icon="people-outline" message={t("e2e_channel_full")} />
        )
    );
}
