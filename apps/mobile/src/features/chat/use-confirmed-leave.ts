import { type ChannelSummary, useLeaveChannel } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "../../components";
import { getChannelLabel } from "./channel-label";

/** Returns a function that asks first, and resolves to true when the member has left `channel`. */
export function useConfirmedLeave(channel: ChannelSummary): () => Promise<boolean> {
    const { t } = useTranslation("chat");
    const confirm = useConfirm();
    const { showToast } = useToast();
    const leaveChannel = useLeaveChannel(channel.id);
    const name = getChannelLabel(channel);

    return async () => {
        const isConfirmed = await confirm({
            confirmLabel: t("leave.confirm"),
            message: t("leave.message"),
            title: t("leave.title", { name }),
        });
        if (!isConfirmed) return false;
        await leaveChannel.mutateAsync();
        showToast(t("leave.done", { name }));
        return true;
    };
}
