import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, Span } from "../../../components";
import { hasOwnReaction } from "./use-toggle-reaction";

const QUICK_EMOJI = ["👍", "❤️", "✅", "👀", "🙏"];
const BUTTON_CLASS_NAME =
    "h-12 w-12 items-center justify-center rounded-full border border-transparent bg-surface-elevated active:opacity-60";

interface QuickReactionsProps {
    message: ChatMessage;
    onOpenPicker: () => void;
    onSelect: (emoji: string) => void;
}

export function QuickReactions({
    message,
    onOpenPicker,
    onSelect,
}: QuickReactionsProps): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <View className="flex-row justify-evenly px-1 pb-3 pt-1">
            {QUICK_EMOJI.map((emoji) => (
                <Pressable
                    aria-checked={hasOwnReaction(message, emoji)}
                    className={twMerge(
                        BUTTON_CLASS_NAME,
                        hasOwnReaction(message, emoji) && "border-accent-border bg-accent-tint",
                    )}
                    key={emoji}
                    onPress={() => onSelect(emoji)}
                    role="checkbox"
                >
                    <Span allowFontScaling={false} className="text-[22px]" tone="primary">
                        {emoji}
                    </Span>
                </Pressable>
            ))}
            <Pressable
                aria-label={t("reactions.more")}
                className={BUTTON_CLASS_NAME}
                onPress={onOpenPicker}
                role="button"
            >
                <Icon name="add" size={22} />
            </Pressable>
        </View>
    );
}
