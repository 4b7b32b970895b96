import type { ChatMessage } from "@kontor/client/chat";

import { getPlainText, useChannel } from "@kontor/client/chat";
import { createTaskDraft } from "@kontor/client/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SheetAction, useConfirm } from "../../components";

/** The "Create task" entry of a message's menu. False until the server has the message. */
export function useCreateTaskAction(
    message: ChatMessage,
    getName: (userId: string) => string,
): false | SheetAction {
    const { t } = useTranslation("tasks");
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { body, channelId, id, parentId, sendState } = message;
    const { data: channel } = useChannel(channelId);

    async function openForm(isEncrypted: boolean): Promise<void> {
        const warning = {
            confirmLabel: t("fromMessage.continue"),
            message: t("fromMessage.e2eMessage"),
            title: t("fromMessage.e2eTitle"),
        };
        if (isEncrypted && !(await confirm(warning))) return;
        navigation.navigate("NewTask", {
            ...createTaskDraft(getPlainText(body ?? "", getName)),
            sourceMessage: { channelId, id, parentId },
        });
    }

    if (!channel || sendState !== "sent") return false;
    return {
        icon: "checkbox-outline",
        label: t("fromMessage.action"),
        onPress: () => openForm(channel.e2e),
    };
}
