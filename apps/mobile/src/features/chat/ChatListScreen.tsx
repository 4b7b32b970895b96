import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TitleHeader } from "../../components";

export function ChatListScreen(): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <EmptyState icon="chatbubbles-outline" title={t("empty.title")} />
        </Screen>
    );
}
