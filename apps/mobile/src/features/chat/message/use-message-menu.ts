import { type ChatMessage, decodeMentions, useMessageActions } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SheetAction, useConfirm, useCopyText } from "../../../components";
import { useCreateTaskAction } from "../../tasks";
import { useMemberNames } from "../use-member-names";

interface MessageMenuOptions {
    isInThread: boolean;
    onEdit: () => void;
    onShowReactions: () => void;
}

/** The entries of the long-press menu that apply to `message`. */
export function useMessageMenu(
    message: ChatMessage,
    { isInThread, onEdit, onShowReactions }: MessageMenuOptions,
): (false | SheetAction)[] {
    const { t } = useTranslation(["chat", "common"]);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const copyText = useCopyText();
    const getName = useMemberNames();
    const createTaskAction = useCreateTaskAction(message, getName);
    const { deleteMessage, setPinned } = useMessageActions();
    const { channelId, isOwn, isPinned } = message;

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("common:delete"),
            message: t("actions.deleteMessage"),
            title: t("actions.deleteTitle"),
        });
        if (isConfirmed) await deleteMessage(message);
    }

    const copyAction: SheetAction = {
        icon: "copy-outline",
        label: t("actions.copy"),
        onPress: () => copyText(decodeMentions(message.body ?? "", getName)),
    };
    if (message.sendState === "failed") return [copyAction];

    return [
        !isInThread &&
            message.sendState === "sent" && {
                icon: "chatbubble-outline",
                label: t("actions.reply"),
                onPress: () => navigation.navigate("Thread", { channelId, parentId: message.id }),
            },
        isOwn && { icon: "create-outline", label: t("common:edit"), onPress: onEdit },
        message.body !== "" && copyAction,
        message.reactions.length > 0 && {
            icon: "happy-outline",
            label: t("actions.showReactions"),
            onPress: onShowReactions,
        },
        {
            icon: "pin-outline",
            label: t(isPinned ? "actions.unpin" : "actions.pin"),
            onPress: () => setPinned(message, !isPinned),
        },
        createTaskAction,
        isOwn && {
            icon: "trash-outline",
            isDestructive: true,
            label: t("common:delete"),
            onPress: confirmDeletion,
        },
    ];
}
