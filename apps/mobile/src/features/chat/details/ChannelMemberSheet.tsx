import type { Member } from "@kontor/client/api";
import type { ReactNode } from "react";

import { type ChannelSummary, useRemoveChannelMember } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { ActionSheet, useConfirm } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { useShowDirectMessage } from "../use-show-direct-message";

interface ChannelMemberSheetProps {
    canRemove: boolean;
    channel: ChannelSummary;
    member: Member;
    onClose: () => void;
}

export function ChannelMemberSheet({
    canRemove,
    channel,
    member,
    onClose,
}: ChannelMemberSheetProps): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const confirm = useConfirm();
    const showDirectMessage = useShowDirectMessage();
    const removeMember = useRemoveChannelMember(channel.id);

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:remove"),
            message: t("members.removeMessage", { name: getChannelLabel(channel) }),
            title: t("members.removeTitle", { name: member.displayName }),
        });
        if (isConfirmed) await removeMember.mutateAsync(member.id);
    }

    return (
        <ActionSheet
            actions={[
                {
                    icon: "chatbubble-outline",
                    label: t("members.message"),
                    onPress: () => showDirectMessage(member.id),
                },
                canRemove && {
                    icon: "person-remove-outline",
                    isDestructive: true,
                    label: t("members.remove"),
                    onPress: confirmRemoval,
                },
            ]}
            isOpen
            onClose={onClose}
            title={member.displayName}
        />
    );
}
