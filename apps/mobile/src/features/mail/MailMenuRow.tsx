import type { ReactNode } from "react";

import { useUnreadMailCount } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../components";
import { useOwnEmail } from "./use-own-email";

export function MailMenuRow(): ReactNode {
    const { t } = useTranslation("mail");
    const openMoreScreen = useOpenMoreScreen();
    const unreadCount = useUnreadMailCount();
    const ownEmail = useOwnEmail();
    return (
        <MenuRow
            badgeCount={unreadCount}
            icon="mail-outline"
            numberOfLines={1}
            onPress={() => openMoreScreen({ screen: "Mail" })}
            subtitle={ownEmail}
            title={t("title")}
        />
    );
}
