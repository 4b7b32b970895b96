import type { ReactNode } from "react";

import { useSetE2eDefault } from "@kontor/client/admin";
import { useAccount } from "@kontor/client/members";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../components";

export function E2eDefaultRow(): ReactNode {
    const { t } = useTranslation("encryption");
    const org = useAccount().data?.org;
    const setE2eDefault = useSetE2eDefault();
    return (
        <SwitchRow
            icon="lock-closed-outline"
            onChange={(e2eDefault) => setE2eDefault.mutateAsync(e2eDefault)}
            subtitle={t("orgDefault.hint")}
            title={t("orgDefault.title")}
            value={org?.e2eDefault ?? false}
        />
    );
}
