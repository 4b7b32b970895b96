import { useChannels } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

/** Who can see a task, for each value of its `channelId`. */
export function useAudiences(): { label: string; value: string | null }[] {
    const { t } = useTranslation("tasks");
    const { data: channels = [] } = useChannels({ filter: "all" });
    return [
        { label: t("audience.org"), value: null },
        ...channels
            .filter(({ isMember }) => isMember)
            .map(({ id, kind, title }) => ({ label: t(`audience.${kind}`, { title }), value: id })),
    ];
}
