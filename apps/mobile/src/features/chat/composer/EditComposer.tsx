import type { ReactNode } from "react";

import { type ChatMessage, useMessageActions } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { Banner, useDiscardGuard } from "../../../components";
import { ComposerInput } from "./ComposerInput";
import { useComposerText } from "./use-composer-text";

interface EditComposerProps {
    message: ChatMessage;
    onClose: () => void;
}

export function EditComposer({ message, onClose }: EditComposerProps): ReactNode {
    const { t } = useTranslation(["chat", "common"]);
    const { editMessage } = useMessageActions();
    const composerText = useComposerText({
        channelId: message.channelId,
        initialBody: message.body ?? "",
    });
    const hasChanges = composerText.body !== message.body;
    useDiscardGuard(hasChanges);

    async function saveEdit(): Promise<void> {
        if (hasChanges) await editMessage(message, composerText.body);
        onClose();
    }

    return (
        <>
            <Banner
                action={{ label: t("common:cancel"), onPress: onClose }}
                icon="create-outline"
                message={t("composer.editing")}
            />
            <ComposerInput
                autoFocus
                channelId={message.channelId}
                composerText={composerText}
                label={t("composer.editing")}
                submit={{ icon: "checkmark", label: t("common:save"), onPress: saveEdit }}
            />
        </>
    );
}
