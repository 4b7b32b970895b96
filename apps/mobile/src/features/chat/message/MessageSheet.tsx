import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { ActionSheet, Sheet } from "../../../components";
import { EmojiPicker } from "../emoji/EmojiPicker";
import { QuickReactions } from "./QuickReactions";
import { ReactionList } from "./ReactionList";
import { useMessageMenu } from "./use-message-menu";
import { useToggleReaction } from "./use-toggle-reaction";

export interface MessageSheetRequest {
    /** The reaction that the "reactions" sheet shows first. */
    emoji?: string;
    kind: "actions" | "emojiPicker" | "reactions";
    message: ChatMessage;
}

interface MessageSheetProps {
    isInThread: boolean;
    /** Called with the next sheet to show, or with null to close. */
    onChange: (request: MessageSheetRequest | null) => void;
    onEdit: (message: ChatMessage) => void;
    request: MessageSheetRequest;
}

export function MessageSheet({
    isInThread,
    onChange,
    onEdit,
    request,
}: MessageSheetProps): ReactNode {
    const { t } = useTranslation("chat");
    const { kind, message } = request;
    const toggleReaction = useToggleReaction(message);
    const actions = useMessageMenu(message, {
        isInThread,
        onEdit: () => onEdit(message),
        onShowReactions: () => onChange({ kind: "reactions", message }),
    });
    const sheetProps = { isOpen: true, onClose: () => onChange(null) };

    function selectEmoji(emoji: string): void {
        onChange(null);
        toggleReaction(emoji);
    }

    switch (kind) {
        case "actions":
            return (
                <ActionSheet actions={actions} {...sheetProps}>
                    {message.sendState !== "failed" && (
                        <QuickReactions
                            message={message}
                            onOpenPicker={() => onChange({ kind: "emojiPicker", message })}
                            onSelect={selectEmoji}
                        />
                    )}
                </ActionSheet>
            );
        case "emojiPicker":
            return (
                <Sheet isFullHeight title={t("reactions.add")} {...sheetProps}>
                    <EmojiPicker onSelect={selectEmoji} />
                </Sheet>
            );
        case "reactions":
            return (
                <Sheet isFullHeight title={t("reactions.title")} {...sheetProps}>
                    <ReactionList initialEmoji={request.emoji} reactions={message.reactions} />
                </Sheet>
            );
    }
}
