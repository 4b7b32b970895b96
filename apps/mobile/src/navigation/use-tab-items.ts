import { useTotalUnreadCount } from "@kontor/client/chat";
import { useUnreadMailCount } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

interface TabItem {
    badgeCount?: number;
    icon: "calendar" | "chatbubbles" | "folder" | "grid" | "videocam";
    label: string;
    name: string;
}

export function useTabItems(): TabItem[] {
    const { t } = useTranslation();
    const chatBadgeCount = useTotalUnreadCount();
    const mailBadgeCount = useUnreadMailCount();
    return [
        { badgeCount: chatBadgeCount, icon: "chatbubbles", label: t("tabs.chat"), name: "Chat" },
        { icon: "videocam", label: t("tabs.calls"), name: "Calls" },
        { icon: "folder", label: t("tabs.drive"), name: "Drive" },
        { icon: "calendar", label: t("tabs.calendar"), name: "Calendar" },
        { badgeCount: mailBadgeCount, icon: "grid", label: t("tabs.more"), name: "More" },
    ];
}
