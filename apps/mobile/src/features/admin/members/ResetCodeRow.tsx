import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useIssueResetCode } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { SecretRow } from "./SecretRow";

export function ResetCodeRow({ member }: { member: Member }): ReactNode {
    const { t } = useTranslation("admin");
    const issueResetCode = useIssueResetCode();
    return (
        <SecretRow
            createSecret={async () => {
                const { code, expiresAt } = await issueResetCode.mutateAsync(member.id);
                return { expiresAt, value: code };
            }}
            icon="key-outline"
            isCode
            recipient={member.displayName}
            subtitle={t("resetCode.summary")}
            title={t("resetCode.title")}
        />
    );
}
