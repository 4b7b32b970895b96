import type { Call } from "@kontor/client/api";

import { useChannels } from "@kontor/client/chat";
import { useMembersById } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

type TitledCall = Partial<Pick<Call, "channelId">> & Pick<Call, "hostId" | "title">;

/** Returns a function that names a call after its meeting, its conversation or else its host. */
export function useCallTitle(): (call: TitledCall) => string {
    const { t } = useTranslation("calls");
    const { userId } = useSession();
    const channels = useChannels({ filter: "all" }).data;
    const members = useMembersById();

    return ({ channelId, hostId, title }) => {
        if (title !== null) return title;
        const channel = channels?.find(({ id }) => id === channelId);
        if (channel) return `${channel.kind === "dm" ? "" : "#"}${channel.title}`;
        const name = members.get(hostId)?.displayName ?? "";
        return hostId === userId ? t("ownCall") : t("hostCall", { name });
    };
}
