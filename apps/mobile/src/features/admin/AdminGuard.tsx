import type { ReactElement, ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, Screen } from "../../components";

/** The `layout` of admin screens, for members who follow a link or lose the role while one is open. */
export function renderAdminLayout({ children }: { children: ReactNode }): ReactElement {
    return <AdminGuard>{children}</AdminGuard>;
}

function AdminGuard({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation("admin");
    const member = useMember(useSession().userId);
    if (member?.role !== "member") {
        return children;
    }
    return (
        <Screen>
            <BarHeader title={t("title")} />
            <EmptyState
                icon="shield-outline"
                message={t("forbidden.message")}
                title={t("forbidden.title")}
            />
        </Screen>
    );
}
