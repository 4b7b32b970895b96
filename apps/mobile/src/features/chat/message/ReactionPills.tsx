import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import type { MessageSheetRequest } from "./MessageSheet";

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, Text } from "../../../components";
import { useToggleReaction } from "./use-toggle-reaction";

const PILL_CLASS_NAME =
    "min-h-7 min-w-10 items-center justify-center rounded-full border border-border bg-surface px-2 active:opacity-60";
/** Extends a pill's touch target to 44 pt. */
const PILL_HIT_SLOP = { bottom: 8, left: 2, right: 2, top: 8 };

interface ReactionPillsProps {
    message: ChatMessage;
    onOpenSheet: (request: MessageSheetRequest) => void;
}

export function ReactionPills({ message, onOpenSheet }: ReactionPillsProps): ReactNode {
    const { t } = useTranslation("chat");
    const toggleReaction = useToggleReaction(message);

    return (
        <View className="flex-row flex-wrap gap-1.5 pb-0.5 pt-1.5">
            {message.reactions.map(({ count, emoji, isOwn }) => (
                <Pressable
                    aria-checked={isOwn}
                    className={twMerge(
                        PILL_CLASS_NAME,
                        isOwn && "border-accent-border bg-accent-tint",
                    )}
                    hitSlop={PILL_HIT_SLOP}
                    key={emoji}
                    onLongPress={() => onOpenSheet({ emoji, kind: "reactions", message })}
                    onPress={() => toggleReaction(emoji)}
                    role="checkbox"
                >
                    <Text
                        className="font-semibold"
                        tone={isOwn ? "accent" : "body"}
                        variant="caption"
                    >
                        {emoji} {count}
                    </Text>
                </Pressable>
            ))}
            <Pressable
                aria-label={t("reactions.add")}
                className={PILL_CLASS_NAME}
                hitSlop={PILL_HIT_SLOP}
                onPress={() => onOpenSheet({ kind: "emojiPicker", message })}
                role="button"
            >
                <Icon name="happy-outline" size={16} tone="muted" />
            </Pressable>
        </View>
    );
}
